import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { tileCoverage } from '@core/map/tiles';
import { KindChips } from '@features/shell/KindChips';
import { SceneNotices } from '@features/shell/SceneNotices';
import { TabFrame } from '@features/shell/TabFrame';
import { useIsShown } from '@features/shell/useIsShown';
import { useDrawnAreas } from '@state/mapAreas';
import { useViewpoint } from '@state/viewpoint';
import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';
import { Notice } from '@ui/Notice';
import { RoundButton } from '@ui/RoundButton';
import { GUTTER, MAP_COLORS } from '@ui/theme';

import { LazyMapCanvas } from './LazyMapCanvas';
import { MapButton } from './MapButton';
import { moveViewpoint } from './moveViewpoint';
import { GridKey, TileCredits } from './TileNotes';
import { useCandidates } from './useCandidates';
import { useControlRects } from './useControlRects';
import { useMapWindow } from './useMapWindow';
import { usePins } from './usePins';

/** Under this height, as on a phone on its side, the rail lies flat. */
const LOW_WINDOW_PX = 340;

export function LandmarkMap(): ReactElement {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const { view, target, goTo, onSettle, onLayout } = useMapWindow();
  const shownView = useIsShown() ? view : null;
  const areas = useDrawnAreas();
  const { landmarks, failure, retry } = useCandidates(shownView);

  const { rects, footPx, measure } = useControlRects(view);
  const pins = usePins(shownView, landmarks, rects);

  const [hasFailed, setHasFailed] = useState(false);
  const onFail = useCallback(() => setHasFailed(true), []);
  if (hasFailed) {
    return (
      <TabFrame>
        <BlankState icon="map-outline" title={t('map.failed')} hint={t('map.failedHint')}>
          <ActionButton
            mode="contained"
            label={t('common.retry')}
            onPress={() => setHasFailed(false)}
          />
        </BlankState>
      </TabFrame>
    );
  }

  const { centre, zoom } = view ?? target;
  const readyAreas = areas.filter((area) => area.state === 'ready');
  const onFoot = { bottom: footPx };
  const isLow = view !== null && view.heightPx < LOW_WINDOW_PX;
  const colors = MAP_COLORS[isDark ? 'dark' : 'light'];
  return (
    <TabFrame>
      <View onLayout={onLayout} style={[styles.fill, { backgroundColor: colors.land }]}>
        {/* Controls come first for the keyboard, ahead of up to 80 labels. */}
        <View onLayout={measure('top')} style={[styles.over, styles.top]}>
          <View style={styles.searchRow}>
            <MapButton
              icon="magnify"
              label={t('map.search')}
              onPress={() => router.push('/search')}
              style={styles.search}
            />
            <MapButton
              icon="format-list-bulleted"
              label={t('screens.nearby')}
              onPress={() => router.push('/nearby')}
            />
          </View>
          <SceneNotices />
          {failure && (
            <Notice
              text={t('shell.dataFailed', { reason: failure })}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          )}
        </View>
        <View
          onLayout={measure('rail')}
          style={[styles.over, styles.rail, isLow && styles.lowRail, onFoot]}
        >
          <RoundButton icon="plus" label={t('map.zoomIn')} onPress={() => goTo(centre, zoom + 1)} />
          <RoundButton
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => goTo(centre, zoom - 1)}
          />
          <RoundButton
            icon="crosshairs-gps"
            label={t('map.showViewpoint')}
            onPress={() => goTo(useViewpoint.getState().active, zoom)}
          />
          <RoundButton
            icon="map-marker-plus-outline"
            label={t('map.setViewpoint')}
            onPress={() => moveViewpoint(centre)}
          />
        </View>
        <View onLayout={measure('key')} style={[styles.over, styles.key, onFoot]}>
          {view && tileCoverage(readyAreas, view) !== 'all' && <GridKey />}
        </View>
        <View onLayout={measure('foot')} style={[styles.over, styles.foot]}>
          <KindChips />
          {view && tileCoverage(areas, view) !== 'none' && <TileCredits />}
        </View>
        <LazyMapCanvas
          {...{ target, isDark, areas, pins, onSettle, onFail }}
          onLongPress={moveViewpoint}
        />
      </View>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  over: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
  top: { top: GUTTER, left: GUTTER, right: GUTTER, maxWidth: 520, gap: 8 },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, pointerEvents: 'box-none' },
  search: { flexGrow: 1 },
  rail: { right: GUTTER, gap: 8 },
  lowRail: { flexDirection: 'row' },
  key: { left: GUTTER, maxWidth: '70%' },
  foot: { left: 0, bottom: 0, maxWidth: '100%' },
});
