import { useRef, type ReactElement } from 'react';
import { Text } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { LiveTextProps } from './LiveText';

/** Text that changes with no React render. */
export function LiveText({ text, style }: LiveTextProps): ReactElement {
  const element = useRef<Text>(null);
  useAnimatedReaction(
    () => text.get(),
    (value) => {
      if (element.current) (element.current as unknown as HTMLElement).textContent = value;
    },
  );
  return <Text ref={element} aria-hidden style={style} />;
}
