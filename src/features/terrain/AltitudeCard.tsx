import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { HEIGHT_STRETCH } from '@core/flight/camera';
import { MAX_ALTITUDE_M } from '@core/models/position';
import { heightText } from '@lib/format';
import { setFlightAltitude, useFlight } from '@state/flight';
import { useSettings } from '@state/settings';
import { GUTTER, OVERLAY } from '@ui/theme';
import { useIsCramped } from '@ui/useIsCramped';

import { AltitudeTrack } from './AltitudeTrack';

const STEP_M = 100;

interface Props {
  hint?: string;
  /** More words, beside the altitude. */
  children: ReactNode;
}

export function AltitudeCard({ hint, children }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  // To whole metres, a typed 3,000 ft would read 2,999.
  const aboveGroundM = useFlight((flight) => Math.round(flight.aboveGroundM * 10) / 10);
  const height = heightText(aboveGroundM, units);
  const valueText = t('terrain.aboveGround', { height });
  const isCramped = useIsCramped();
  return (
    <View style={styles.card}>
      <View style={styles.words}>
        <Text variant="labelLarge" style={styles.value}>
          {isCramped ? height : valueText}
        </Text>
        {children}
        <Text variant="bodySmall" style={styles.note}>
          {t('terrain.stretch', { factor: HEIGHT_STRETCH })}
        </Text>
      </View>
      <AltitudeTrack
        label={t('terrain.altitude')}
        value={aboveGroundM}
        valueText={valueText}
        max={MAX_ALTITUDE_M}
        step={STEP_M}
        onChange={setFlightAltitude}
      />
      {hint && (
        <Text variant="bodySmall" style={[styles.note, styles.hint]}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: OVERLAY.edge,
    backgroundColor: OVERLAY.fill,
  },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GUTTER,
  },
  value: { flexShrink: 1, color: OVERLAY.text },
  hint: { paddingBottom: 8 },
  note: { flexShrink: 1, color: OVERLAY.quietText },
});
