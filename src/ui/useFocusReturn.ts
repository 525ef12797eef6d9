/** Phones' screen readers go back to the opener by themselves. */
export function useFocusReturn(): void {}
