const REQUIRED = ['DATABASE_URL', 'GOOGLE_CLIENT_IDS'];

export default function readSettings(environment) {
  const missing = REQUIRED.filter((name) => !environment[name]?.trim());
  if (missing.length > 0) throw new Error(`set ${missing.join(' and ')}`);

  return {
    databaseUrl: environment.DATABASE_URL,
    googleClientIds: environment.GOOGLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean),
    host: environment.HOST || '127.0.0.1',
    port: Number(environment.PORT || 4000),
    trustProxy: environment.TRUST_PROXY || false,
    contactEmail: environment.CONTACT_EMAIL,
  };
}
