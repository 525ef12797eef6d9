import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import type { SizePx } from '@core/view/projection';
import { useKeepOut } from '@features/horizon/keepOut';
import { startFlight } from '@state/flight';
import { useFlightCamera } from '@state/flightCamera';
import { TERRAIN_COLORS } from '@ui/theme';
import { useIsMotionReduced } from '@ui/useIsMotionReduced';

import { flightGestures } from './flightGestures';
import { TerrainControls } from './TerrainControls';
import { TerrainLabels } from './TerrainLabels';
import { TerrainPicture } from './TerrainPicture';
import { useDesktopInput } from './useDesktopInput';

export function TerrainView({ size, onFail }: { size: SizePx; onFail: () => void }): ReactElement {
  const { t } = useTranslation();
  const colors = TERRAIN_COLORS[useTheme().dark ? 'dark' : 'light'];
  const reduceMotion = useIsMotionReduced();
  const surface = useRef<View>(null);
  const frame = useRef<View>(null);
  const [keepOut, zones] = useKeepOut(frame);
  const station = useFlightCamera((state) => state.station);
  const isShiftHeld = useDesktopInput(surface);
  const gestures = useMemo(() => flightGestures(isShiftHeld), [isShiftHeld]);

  useEffect(() => startFlight(size, reduceMotion), [size, reduceMotion]);

  return (
    <View
      ref={frame}
      // Flattened, it would let the controls' zIndex lift them over a sheet.
      collapsable={false}
      testID="terrain-view"
      onLayout={zones.remeasure}
      style={[styles.fill, { backgroundColor: colors.haze }]}
    >
      {/* Controls come first for the keyboard, ahead of up to 80 labels. */}
      <TerrainControls zones={zones} />
      <GestureDetector gesture={gestures}>
        <View ref={surface} collapsable={false} style={styles.fill}>
          <View accessible role="img" aria-label={t('terrain.view')} style={styles.fill}>
            <TerrainPicture colors={colors} onFail={onFail} />
          </View>
          {station && <TerrainLabels station={station} keepOut={keepOut} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
