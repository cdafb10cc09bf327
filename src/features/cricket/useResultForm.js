import { yupResolver } from '@hookform/resolvers/yup';
import { findCricketResultViolation, formatOvers } from '@toli/domain';
import { useForm } from 'react-hook-form';
import { array, object } from 'yup';
import { oversField, runsField, wicketsField } from './countFields';

const scoreSchema = object({
  runs: runsField.required('Enter the runs.'),
  wickets: wicketsField,
  legalBallCount: oversField,
});

const resolver = yupResolver(
  object({
    scores: object({ A: scoreSchema, B: scoreSchema }),
    performances: array(object({ runs: runsField.default(0), wickets: wicketsField.default(0) })),
  }),
);

function formatCounts({ runs = '', wickets = '' }) {
  return { runs: String(runs), wickets: String(wickets) };
}

function formatScoreFields(score) {
  const { legalBallCount } = score;
  return {
    ...formatCounts(score),
    legalBallCount: legalBallCount ? formatOvers(legalBallCount) : '',
  };
}

/**
 * The form for a `result_entered` payload. `initialResult` is one whose scores can be empty, and
 * `onSave` receives a valid one. `error` is the reason that the last submitted result is impossible.
 */
export function useResultForm(initialResult, onSave) {
  const { scores, performances } = initialResult;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: {
      ...initialResult,
      scores: { A: formatScoreFields(scores.A), B: formatScoreFields(scores.B) },
      performances: performances.map((row) => ({ ...row, ...formatCounts(row) })),
    },
  });

  const submitForm = handleSubmit((result) => {
    const message = findCricketResultViolation(result);
    if (message) setError('root', { message });
    else onSave(result);
  });

  return { control, submitForm, isDirty: formState.isDirty, error: formState.errors.root?.message };
}
