import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { KindChips } from '@features/shell/KindChips';
import { SceneNotices } from '@features/shell/SceneNotices';
import { useSettings } from '@state/settings';
import { Notice } from '@ui/Notice';
import { GUTTER, mossTheme } from '@ui/theme';

import { KeepOut, type KeepOutZones } from './keepOut';

interface Props {
  notices: ReactNode;
  rail: ReactNode;
  zones: KeepOutZones;
  /** The view's height. */
  heightPx: number;
}

/** Under this height, the rail lies beside the chips. */
export const SHORT_VIEW_PX = 440;

/** Notices, the rail and the chips, along the foot of the view. */
export function SceneControls({ notices, rail, zones, heightPx }: Props): ReactElement {
  const { t } = useTranslation();
  const hasKinds = useSettings(({ kinds }) => kinds.length > 0);
  const isShort = heightPx < SHORT_VIEW_PX;
  const railZone = (
    <KeepOut zones={zones} style={[styles.rail, isShort && styles.flatRail]}>
      {rail}
    </KeepOut>
  );
  return (
    // Dark in both themes, like all that lies over the picture.
    <ThemeProvider theme={mossTheme}>
      <View style={styles.row}>
        <KeepOut zones={zones} style={[styles.notices, { maxHeight: heightPx * 0.32 }]}>
          <ScrollView contentContainerStyle={styles.stack}>
            <SceneNotices />
            {notices}
            {!hasKinds && <Notice text={t('horizon.noKinds')} />}
          </ScrollView>
        </KeepOut>
        {!isShort && railZone}
      </View>
      <View style={[styles.row, styles.chipRow]}>
        <KeepOut zones={zones} style={styles.chips}>
          <KindChips />
        </KeepOut>
        {isShort && railZone}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  chipRow: { paddingHorizontal: 0 },
  notices: { flexShrink: 1 },
  stack: { gap: 6, alignItems: 'flex-start' },
  rail: { gap: 8 },
  flatRail: { flexDirection: 'row', marginRight: GUTTER, marginBottom: 6 },
  chips: { flexShrink: 1 },
});
