import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import type { SizePx } from '@core/view/projection';
import { KindChips } from '@features/shell/KindChips';
import { SceneNotices } from '@features/shell/SceneNotices';
import { useSettings } from '@state/settings';
import { Notice } from '@ui/Notice';
import { useFontScale } from '@ui/textScale';
import { GUTTER, TOUCH_TARGET, mossTheme } from '@ui/theme';

import { KeepOut, type KeepOutZones } from './keepOut';

interface Props {
  notices: ReactNode;
  rail: ReactNode;
  /** The edge labels, in as many rows as there is room for. */
  edges: (rows: number) => ReactNode;
  /** They stay mounted, so that the focus can return to them. */
  isHidden: boolean;
  zones: KeepOutZones;
  /** The view's. */
  size: SizePx;
}

/** A wide view under this height has the rail beside the chips, and notices side by side. */
const SHORT_VIEW_PX = 440;
const CHIPS_PX = 60;
const NOTICE_PX = 64;
const SKYLINE_CLEAR_PX = 80;
/** At a font scale of 1. In less, a name would wrap to a word a line. */
const EDGE_ROW_WIDTH_PX = 180;

/** Edge labels stay below the middle of the view, where the skyline is, and a second row well below. */
function edgeRows(roomPx: number, widthPx: number, fontScale: number): number {
  const rowPx = TOUCH_TARGET * Math.max(1, fontScale);
  if (widthPx < EDGE_ROW_WIDTH_PX * fontScale || roomPx < rowPx - TOUCH_TARGET / 2) return 0;
  return roomPx < 2 * rowPx + SKYLINE_CLEAR_PX ? 1 : 2;
}

/** Edge labels, notices, the rail and the chips, in the lower half of the view. */
export function SceneControls(props: Props): ReactElement {
  const { notices, rail, edges, isHidden, zones, size } = props;
  const { t } = useTranslation();
  const hasKinds = useSettings(({ kinds }) => kinds.length > 0);
  const fontScale = useFontScale();
  const [controlsPx, setControlsPx] = useState(0);
  const isShort = size.heightPx < SHORT_VIEW_PX && size.widthPx > 1.5 * size.heightPx;
  const halfPx = size.heightPx / 2;
  const noticesPx = Math.max(halfPx - CHIPS_PX - TOUCH_TARGET, NOTICE_PX * fontScale);
  const railZone = (
    <KeepOut zones={zones} style={[styles.rail, isShort && styles.flatRail]}>
      {rail}
    </KeepOut>
  );
  return (
    // Dark in both themes, like all that lies over the picture.
    <ThemeProvider theme={mossTheme}>
      <View style={[styles.foot, isHidden && styles.hidden]}>
        <View style={[styles.row, styles.flush]}>
          {edges(edgeRows(halfPx - controlsPx, size.widthPx, fontScale))}
        </View>
        <View
          onLayout={({ nativeEvent }) => setControlsPx(nativeEvent.layout.height)}
          style={styles.clear}
        >
          <View style={styles.row}>
            <KeepOut zones={zones} style={[styles.shrink, { maxHeight: noticesPx }]}>
              <ScrollView contentContainerStyle={[styles.stack, isShort && styles.flatStack]}>
                <SceneNotices />
                {notices}
                {!hasKinds && <Notice text={t('horizon.noKinds')} />}
              </ScrollView>
            </KeepOut>
            {!isShort && railZone}
          </View>
          <View style={[styles.row, styles.flush]}>
            <KeepOut zones={zones} style={styles.shrink}>
              <KindChips />
            </KeepOut>
            {isShort && railZone}
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  clear: { pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  flush: { paddingHorizontal: 0 },
  shrink: { flexShrink: 1 },
  stack: { gap: 6 },
  flatStack: { flexDirection: 'row', flexWrap: 'wrap' },
  rail: { gap: 8 },
  flatRail: { flexDirection: 'row', marginRight: GUTTER, marginBottom: 6 },
});
