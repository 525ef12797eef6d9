import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useKeepOut } from '@features/horizon/keepOut';
import { DataFailure } from '@features/shell/DataFailure';
import { SceneNotices } from '@features/shell/SceneNotices';
import { TabFrame } from '@features/shell/TabFrame';
import { useIsShown } from '@features/shell/useIsShown';
import { useDrawnAreas } from '@state/mapAreas';
import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';
import { MAP_COLORS } from '@ui/theme';

import { LazyMapCanvas } from './LazyMapCanvas';
import { MapControls } from './MapControls';
import { moveViewpoint } from './moveViewpoint';
import { useCandidates } from './useCandidates';
import { useMapWindow } from './useMapWindow';
import { usePins } from './usePins';

export function LandmarkMap(): ReactElement {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const { view, target, goTo, onSettle, onLayout } = useMapWindow();
  const isShown = useIsShown();
  const shownView = isShown ? view : null;
  const areas = useDrawnAreas();
  const { landmarks, failure, retry } = useCandidates(shownView);

  const frame = useRef<View>(null);
  const [keepOut, zones] = useKeepOut(frame);
  const pins = usePins(shownView, landmarks, keepOut);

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

  const notices = isShown && (
    <>
      <SceneNotices />
      {failure && <DataFailure reason={failure} onRetry={retry} />}
    </>
  );
  const colors = MAP_COLORS[isDark ? 'dark' : 'light'];
  return (
    <TabFrame>
      <View
        ref={frame}
        // Flattened, it would let the controls' zIndex lift them over a sheet.
        collapsable={false}
        onLayout={(event) => {
          onLayout(event);
          zones.remeasure();
        }}
        style={[styles.fill, { backgroundColor: colors.land }]}
      >
        {/* Controls come first for the keyboard, ahead of up to 80 labels. */}
        {view && <MapControls {...{ view, areas, zones, goTo, notices }} />}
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
});
