import { describeViolation } from './describeViolation';

test.each([
  [
    'free',
    5,
    'Free covers 5 groups and you run all 5. Nothing changes for them if you stay on Free.',
  ],
  [
    'club',
    50,
    'Club covers 50 groups and you run all 50. Handing over or deleting one makes room.',
  ],
])('the group limit of the %s plan has its own advice', (plan, maxCount, expected) => {
  const violation = { plan, limitName: 'groupCount', maxCount, requiredCount: maxCount + 1 };

  expect(describeViolation(violation).message).toBe(expected);
});
