import type { View } from 'react-native';

/** Changes what a screen reader says for a view, with no React render. */
export function nameView(view: View, name: string, hint: string): void {
  view.setNativeProps({ accessibilityLabel: name, accessibilityHint: hint });
}
