import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '@ui/Glyph';
import { RoundButton } from '@ui/RoundButton';

import { takeStep, type Steering, type SteeringStep } from './steering';

interface Props {
  steering: Steering;
  mode: 'look' | 'align';
}

/** In two rows of three, the arrows lie as on a keyboard. */
const BUTTONS: [SteeringStep, GlyphName][] = [
  ['wider', 'minus'],
  ['up', 'arrow-up'],
  ['narrower', 'plus'],
  ['left', 'arrow-left'],
  ['down', 'arrow-down'],
  ['right', 'arrow-right'],
];

/** A button for every gesture. */
export function SteeringPad({ steering, mode }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t(`horizon.${mode}.group`)} style={styles.pad}>
      {[BUTTONS.slice(0, 3), BUTTONS.slice(3)].map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(([step, icon]) => (
            <RoundButton
              key={step}
              icon={icon}
              label={t(`horizon.${mode}.${step}`)}
              onPress={() => takeStep(steering, step)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pad: { gap: 4 }, row: { flexDirection: 'row', gap: 4 } });
