import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS, OVERLAY } from '@ui/theme';

export const VIEWPOINT_MARK_PX = 28;

export function ViewpointMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.viewpoint')} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: VIEWPOINT_MARK_PX,
    height: VIEWPOINT_MARK_PX,
    borderRadius: VIEWPOINT_MARK_PX / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MAP_COLORS.viewpointHalo,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: OVERLAY.line,
    backgroundColor: MAP_COLORS.viewpoint,
  },
});
