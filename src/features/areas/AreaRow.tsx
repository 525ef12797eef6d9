import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import type { MapArea } from '@core/map/area';
import { removeArea, retryArea, useMapAreas } from '@state/mapAreas';
import { useSettings } from '@state/settings';
import { BarButton } from '@ui/BarButton';
import { ConfirmDialog } from '@ui/ConfirmDialog';
import { ErrorText } from '@ui/ErrorText';

import { extentText, sizeText } from './areaText';

export function AreaRow({ area, canRetry }: { area: MapArea; canRetry: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, state, fault } = area;
  const units = useSettings((settings) => settings.units);
  const percent = useMapAreas(({ progress }) =>
    state === 'downloading' ? Math.floor(progress.fraction * 100) : 0,
  );
  const [isAsking, setIsAsking] = useState(false);
  const remove = (): void => {
    setIsAsking(false);
    void removeArea(area);
  };
  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.texts}>
        <Text variant="titleMedium">{name}</Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {extentText(area, units)}
        </Text>
        {fault ? (
          <ErrorText text={t('areas.states.failed', { reason: t(`areas.faults.${fault}`) })} />
        ) : (
          <Text variant="bodyMedium">
            {t(`areas.states.${state}`, { percent, size: sizeText(area.bytes), reason: '' })}
          </Text>
        )}
        {state === 'downloading' && (
          <View
            role="progressbar"
            aria-label={name}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: colors.outlineVariant }]}
          >
            <View
              style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]}
            />
          </View>
        )}
      </View>
      {state === 'failed' && canRetry && (
        <BarButton
          icon="refresh"
          label={t('areas.retry', { name })}
          onPress={() => void retryArea(area.id)}
        />
      )}
      {state === 'queued' || state === 'downloading' ? (
        <BarButton icon="close" label={t('areas.cancel', { name })} onPress={remove} />
      ) : (
        <BarButton
          icon="delete-outline"
          label={t('areas.delete', { name })}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('areas.confirmDelete', { name })}
          body={t('areas.confirmDeleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 10, borderTopWidth: 1 },
  texts: { flex: 1, gap: 2 },
  track: { height: 4, borderRadius: 2 },
});
