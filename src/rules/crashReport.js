/**
 * A crash report without anything that could quote the shop's data. Any error's message can (a
 * link that failed to open holds a phone and a balance), so only its type and stack are kept.
 */
export default function withoutShopData(report) {
  const { message, logentry, extra, user, request, breadcrumbs, exception, ...rest } = report;
  const values = (exception?.values ?? []).map(({ value, ...error }) => error);
  return { ...rest, exception: { values } };
}
