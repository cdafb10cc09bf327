export function useAccountEffects() {}
