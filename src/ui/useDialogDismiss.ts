/** The handler for a Modal's `onRequestClose`, which Android's Back calls. */
export function useDialogDismiss(onDismiss: () => void): (() => void) | undefined {
  return onDismiss;
}
