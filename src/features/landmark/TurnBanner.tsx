import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';

import { turnTowards } from '@core/geo/turn';
import { useIsShown } from '@features/shell/useIsShown';
import { turnText } from '@lib/format';
import { holdCompass, useCompassState } from '@state/compass';
import { usePose } from '@state/pose';
import { Glyph } from '@ui/Glyph';

const ARROWS = {
  left: 'arrow-left-bold',
  right: 'arrow-right-bold',
  ahead: 'arrow-up-bold',
} as const;

/** The live turn to a bearing. With no heading there is none. */
export function TurnBanner({ bearingDeg }: { bearingDeg: number }): ReactElement | null {
  const { colors } = useTheme();
  const isShown = useIsShown();
  const hasCompass = useCompassState(({ status }) => status === 'present');
  useEffect(() => (isShown && hasCompass ? holdCompass() : undefined), [isShown, hasCompass]);

  const [side, text] = usePose(
    useShallow(({ dragged, pose }) => {
      const facingDeg = (dragged ?? pose)?.facingDeg;
      if (facingDeg === undefined) return [];
      return [turnTowards(bearingDeg, facingDeg).side, turnText(bearingDeg, facingDeg)] as const;
    }),
  );
  if (!side) return null;
  return (
    <View style={[styles.banner, { backgroundColor: colors.primaryContainer }]}>
      <Glyph name={ARROWS[side]} size={26} color={colors.onPrimaryContainer} />
      <Text variant="titleLarge" style={[styles.text, { color: colors.onPrimaryContainer }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 10,
    borderRadius: 16,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
