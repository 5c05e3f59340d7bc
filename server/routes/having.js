/** The JSON schema of an object that has all of these properties. */
export default function having(properties) {
  return { type: 'object', required: Object.keys(properties), properties };
}
