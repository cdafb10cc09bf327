import { ApiError } from './apiError.js';

/**
 * Returns `parse(fields[fieldName])`, where `parse` is a parser from @toli/domain.
 * Throws status 400 if the result is null or empty. An absent or null field is returned as it is.
 */
export function parseField(fields, fieldName, parse) {
  const text = fields[fieldName];
  if (text === undefined || text === null) return text;
  const value = parse(text);
  if (!value) {
    throw new ApiError(400, 'invalid_field', `${fieldName} was rejected by ${parse.name}`, {
      field: fieldName,
    });
  }
  return value;
}
