import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { steerFlight } from '@state/flight';
import type { GlyphName } from '@ui/Glyph';
import { ROUND_BUTTON_SIZE, RoundButton } from '@ui/RoundButton';

import { STEPS, type Step } from './steps';

const GAP = 6;
/** Two rows of five: the arrows as on a keyboard, between tilt and zoom. */
const BUTTONS: [Step, GlyphName][] = [
  ['tiltUp', 'chevron-double-up'],
  ['turnLeft', 'rotate-left'],
  ['forward', 'arrow-up'],
  ['turnRight', 'rotate-right'],
  ['zoomIn', 'plus'],
  ['tiltDown', 'chevron-double-down'],
  ['left', 'arrow-left'],
  ['back', 'arrow-down'],
  ['right', 'arrow-right'],
  ['zoomOut', 'minus'],
];

/** A button for every gesture. */
export function FlightPad(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('terrain.pad')} style={styles.pad}>
      {BUTTONS.map(([step, icon]) => (
        <RoundButton
          key={step}
          icon={icon}
          label={t(`terrain.steps.${step}`)}
          onPress={() => steerFlight(STEPS[step])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, width: 5 * ROUND_BUTTON_SIZE + 4 * GAP },
});
