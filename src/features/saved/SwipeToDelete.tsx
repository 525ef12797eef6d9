import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';

import { Glyph } from '@ui/Glyph';

interface Props {
  onSwipe: () => void;
  /** `isSwiping` lets a control ignore the click with which a mouse ends its drag. */
  children: (isSwiping: boolean) => ReactElement;
}

/** A swipe to the left calls `onSwipe` and springs back, since deleting asks first. */
export function SwipeToDelete({ onSwipe, children }: Props): ReactElement {
  const { colors } = useTheme();
  const row = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={row}
      containerStyle={styles.rounded}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: colors.error }]}>
          <Glyph name="delete-outline" size={24} color={colors.onError} />
        </View>
      )}
      rightThreshold={72}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        row.current?.close();
        onSwipe();
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: 16 },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    // Inset, so that no fringe shows round the card's corners.
    margin: 1,
    borderRadius: 16,
  },
});
