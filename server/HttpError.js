/** A failure whose status and message are meant for the caller. */
export default class HttpError extends Error {
  constructor(statusCode, message, options) {
    super(message, options);
    this.name = 'HttpError';
    this.statusCode = statusCode;
  }
}
