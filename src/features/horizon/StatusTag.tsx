import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { scaledText } from '@ui/textScale';
import { FONT, OVERLAY } from '@ui/theme';

import { KeepOut, type KeepOutZones } from './keepOut';

/** A word on the view's state, in the corner that slanted labels lean away from. */
export function StatusTag({ text, zones }: { text: string; zones: KeepOutZones }): ReactElement {
  return (
    <KeepOut zones={zones} role="status" style={styles.tag}>
      <Text style={styles.text}>{text}</Text>
    </KeepOut>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    marginLeft: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 99,
    backgroundColor: OVERLAY.fill,
  },
  text: { fontFamily: FONT.bold, fontSize: scaledText(12), color: OVERLAY.accent },
});
