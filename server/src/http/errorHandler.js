import pg from 'pg';
import { ApiError } from '../apiError.js';

const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

const DATA_EXCEPTION_CLASS = '22';
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

function convertDatabaseError({ code, constraint, message }) {
  if (code.startsWith(DATA_EXCEPTION_CLASS)) return new ApiError(400, 'invalid_request', message);
  if (code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(422, 'invalid_reference', `an id in the request violates ${constraint}`);
  }
  if (code === UNIQUE_VIOLATION) {
    return new ApiError(409, 'already_exists', `a value in the request violates ${constraint}`);
  }
  return null;
}

/** Returns the ApiError for an expected failure, or null for a defect. */
function convertError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  // Express, its body parser and the OpenAPI validator set `status` on their errors.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      CODES_BY_STATUS[error.status] ?? 'invalid_request',
      error.message,
    );
  }
  return null;
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, details } =
    convertError(error) ?? new ApiError(500, 'internal_error', 'the request failed unexpectedly');
  // pino-http logs `response.err` with the request.
  if (status >= 500) response.err = error;
  return response.status(status).json({ code, message, details });
}
