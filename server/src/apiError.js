/** An error that is sent to the client as `{ code, message, details }` with `status`. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Also covers a resource that the user may not see, so that its existence is not disclosed. */
export function createNotFoundError(parameterName, value) {
  return new ApiError(404, 'not_found', `${parameterName} ${value} was not found`);
}
