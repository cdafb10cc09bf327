export const PLAN_MESSAGES = {
  plan_limit_reached: ({ maxCount }) => `The plan’s limit of ${maxCount} is reached.`,
};
