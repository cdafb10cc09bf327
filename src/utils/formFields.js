import { normalizeText, parseEmail, parseUpiId } from '@toli/domain';
import { string } from 'yup';

const MAX_NAME_LENGTH = 60;

/** Returns a schema whose value is `parse(text)`, and that fails with `message` if that is null. */
function buildParsedField(parse, message) {
  return string()
    .transform((text) => parse(text))
    .required(message);
}

export function buildTextField(requiredMessage, maxLength = MAX_NAME_LENGTH) {
  return buildParsedField(normalizeText, requiredMessage).max(
    maxLength,
    `Keep it to ${maxLength} characters.`,
  );
}

export const displayNameField = buildTextField('Enter your name.');

export const emailField = buildParsedField(
  parseEmail,
  'Enter one email address, like asha@example.com.',
);

export const upiIdField = buildParsedField(
  parseUpiId,
  'Enter a UPI ID with no spaces, like name@bank.',
);
