import { parseClock, parseEnteredPoints } from '@toli/domain';
import { number, string } from 'yup';

/** An optional match minute: blank is undefined. */
export const clockField = string()
  .transform((text) => (text.trim() === '' ? undefined : parseClock(text)))
  .nonNullable('Enter a minute from 1, like 12, or 45+2 for added time.');

export const pointsField = number()
  .transform((_, text) => parseEnteredPoints(text).points)
  .required(({ originalValue }) => parseEnteredPoints(originalValue).violation);
