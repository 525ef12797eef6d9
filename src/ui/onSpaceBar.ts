import type { KeyboardEvent } from 'react';

/** Props for a Pressable. On the web it answers the space bar by itself only as a button. */
export function onSpaceBar(action: () => void): { onKeyDown: (event: KeyboardEvent) => void } {
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      action();
    },
  };
}
