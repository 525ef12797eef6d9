import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Glyph } from '@ui/Glyph';

const START_PX = 10;
const ENOUGH_PX = 72;
const RETURN_MS = 150;

interface Props {
  onSwipe: () => void;
  /** `isSwiping` lets a control ignore the click with which a mouse ends its drag. */
  children: (isSwiping: boolean) => ReactElement;
}

/**
 * A swipe to the left calls `onSwipe` and slides back, since deleting asks first. Gesture Handler's
 * own Swipeable costs too much to mount for each card of a long list.
 */
export function SwipeToDelete({ onSwipe, children }: Props): ReactElement {
  const { colors, animation } = useTheme();
  const [isSwiping, setIsSwiping] = useState(false);
  const shiftPx = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shiftPx.get() }] }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-START_PX)
    .failOffsetY([-START_PX, START_PX])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => shiftPx.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isReleased) => {
      shiftPx.set(withTiming(0, { duration: RETURN_MS * animation.scale }));
      setTimeout(() => setIsSwiping(false), RETURN_MS);
      if (isReleased && translationX < -ENOUGH_PX) onSwipe();
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View style={[styles.behind, { backgroundColor: colors.error }]}>
            <Glyph name="delete-outline" size={24} color={colors.onError} />
          </View>
        )}
        <Animated.View style={shifted}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    position: 'absolute',
    // Inset, so that no fringe shows round the card's corners.
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    borderRadius: 16,
  },
});
