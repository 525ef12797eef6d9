import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { clamp } from '@core/geo/angles';
import { AREA_ZOOMS } from '@core/map/area';
import { BarButton } from '@ui/BarButton';

interface Props {
  name: string;
  zoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomStepper({ name, zoom, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const step = (by: number): void => onChange(clamp(zoom + by, AREA_ZOOMS.min, AREA_ZOOMS.max));
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Text variant="labelLarge" style={styles.name}>
        {name}
      </Text>
      <BarButton icon="minus" label={t('areas.lower', { name })} onPress={() => step(-1)} />
      <Text variant="titleMedium" aria-live="polite" style={styles.value}>
        {zoom}
      </Text>
      <BarButton icon="plus" label={t('areas.higher', { name })} onPress={() => step(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  value: { minWidth: 28, textAlign: 'center' },
});
