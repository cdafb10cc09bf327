import { findDuplicateOptionIndex, isPollOpen, normalizeText, POLL_LIMITS } from '@toli/domain';
import { array, date, object, string } from 'yup';
import { buildTextField } from '../../utils/formFields';

const { maxOptionLength, maxQuestionLength, minOptionCount } = POLL_LIMITS;

/** A yup test that reports its error on the option at fault. */
function validateOptions(options, { createError }) {
  const labels = options.map((option) => option.label);
  const createOptionError = (index, message) =>
    createError({ path: `options[${index}].label`, message });

  if (labels.filter(Boolean).length < minOptionCount) {
    return createOptionError(labels.indexOf(''), `Give at least ${minOptionCount} options.`);
  }
  const duplicateIndex = findDuplicateOptionIndex(labels);
  return (
    duplicateIndex === -1 || createOptionError(duplicateIndex, 'You already have this option.')
  );
}

export const pollSchema = object({
  question: buildTextField('Enter your question.', maxQuestionLength),
  options: array(
    object({
      label: string()
        .transform(normalizeText)
        .max(maxOptionLength, `Keep it to ${maxOptionLength} characters.`),
    }),
  ).test(validateOptions),
  closesAt: date()
    .nullable()
    .test('isFuture', 'Pick a time that’s still to come.', (closesAt) =>
      isPollOpen({ closesAt }, new Date()),
    ),
});

export const POLL_DEFAULTS = {
  question: '',
  options: [{ label: '' }, { label: '' }],
  closesAt: null,
};

/** Returns the API's fields for the form's values. Options that were left blank are dropped. */
export function convertPollValues({ question, options, closesAt }) {
  return {
    question,
    options: options.map((option) => option.label).filter(Boolean),
    ...(closesAt && { closesAt: closesAt.toISOString() }),
  };
}
