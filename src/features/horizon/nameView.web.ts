import type { View } from 'react-native';

/** Changes what a screen reader says for a view, with no React render. */
export function nameView(view: View, name: string, hint: string): void {
  const element = view as unknown as HTMLElement;
  element.setAttribute('aria-label', name);
  element.setAttribute('aria-description', hint);
}
