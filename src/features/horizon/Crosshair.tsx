import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { OVERLAY } from '@ui/theme';

const ARMS = 'M32 2v22M32 40v22M2 32h22M40 32h22';

/** Marks the camera's axis. */
export function Crosshair(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <Svg width={64} height={64}>
        <Path d={ARMS} stroke={OVERLAY.fill} strokeWidth={5} strokeLinecap="round" />
        <Path d={ARMS} stroke={OVERLAY.selected} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
