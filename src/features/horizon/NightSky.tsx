import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { OVERLAY } from '@ui/theme';

/** What stands in for the camera's picture. */
export function NightSky(): ReactElement {
  const id = useId().replace(/\W/g, '');
  const [zenith, horizon] = OVERLAY.nightSky;
  return (
    <View aria-hidden testID="night-sky" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={zenith} />
            <Stop offset="0.55" stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
