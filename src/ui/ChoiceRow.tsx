import { useRef, type KeyboardEvent, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { TOUCH_TARGET } from './theme';

interface Props<Value> {
  label: string;
  /** For choices that explain themselves. Screen readers still get the label. */
  hideLabel?: boolean;
  value: Value;
  choices: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const KEY_STEPS: Record<string, number> = {
  ' ': 0,
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Segmented buttons that are a real radio group, 44 points high, and wrap rather than cut text. */
export function ChoiceRow<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, hideLabel, value, choices, onChange, style } = props;
  const { colors } = useTheme();
  const segments = useRef<(View | null)[]>([]);

  function onKeyDown(event: KeyboardEvent, index: number): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    event.stopPropagation();
    const next = (index + step + choices.length) % choices.length;
    segments.current[next]?.focus();
    if (choices[next]) onChange(choices[next].value);
  }

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="labelLarge" aria-hidden>
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.row, { borderColor: colors.outline, backgroundColor: colors.outline }]}
      >
        {choices.map((choice, index) => {
          const isOn = choice.value === value;
          return (
            <Pressable
              key={choice.value}
              ref={(segment) => {
                segments.current[index] = segment;
              }}
              role="radio"
              aria-label={choice.label}
              aria-checked={isOn}
              onPress={() => onChange(choice.value)}
              // Only the web has this event, so React Native's types leave it out.
              {...{ onKeyDown: (event: KeyboardEvent) => onKeyDown(event, index) }}
              style={({ pressed }) => [
                styles.segment,
                { backgroundColor: isOn ? colors.primary : colors.surface },
                isOn && { outlineColor: colors.onPrimary },
                pressed && styles.pressed,
              ]}
            >
              <Text
                variant="labelLarge"
                style={[styles.text, { color: isOn ? colors.onPrimary : colors.onSurface }]}
              >
                {choice.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  // The row's own colour shows through the gaps as dividers.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: 12,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 6,
    outlineOffset: -5,
  },
  pressed: { opacity: 0.8 },
  text: { textAlign: 'center' },
});
