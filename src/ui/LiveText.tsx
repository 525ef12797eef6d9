import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';

export interface LiveTextProps {
  text: SharedValue<string>;
  /** Give it a width: the text changes with no new layout. */
  style: StyleProp<TextStyle>;
}

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Text that changes with no React render. Only an input takes its text as a native prop. */
export function LiveText({ text, style }: LiveTextProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedInput
      aria-hidden
      editable={false}
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={[styles.bare, style]}
    />
  );
}

const styles = StyleSheet.create({ bare: { padding: 0, pointerEvents: 'none' } });
