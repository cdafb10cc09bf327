export function usePlanEffects() {}
