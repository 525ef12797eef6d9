import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, useWindowDimensions, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { KeepOut, type KeepOutZones } from '@features/horizon/keepOut';
import { KindChips } from '@features/shell/KindChips';
import { bearingText } from '@lib/format';
import { useFlightCamera } from '@state/flightCamera';
import { ActionButton } from '@ui/ActionButton';
import { NoticeStack } from '@ui/NoticeStack';
import { RoundButton } from '@ui/RoundButton';
import { useFontScale } from '@ui/textScale';
import { GUTTER, OVERLAY } from '@ui/theme';
import { useIsCramped } from '@ui/useIsCramped';
import { useIsWide } from '@ui/useIsWide';

import { AltitudeCard } from './AltitudeCard';
import { FlightPad } from './FlightPad';
import { TerrainNotices } from './TerrainNotices';

/** Below this the labels need all of the sky, and the flight buttons start closed. */
const ROOMY_HEIGHT = 600;
/** Below this, at normal text size, the chips give way to the view. Other tabs have them. */
const CHIPS_HEIGHT = 440;

function lookAround(): void {
  const headingDeg = useFlightCamera.getState().camera?.headingDeg;
  router.push(headingDeg === undefined ? '/look' : `/look?heading=${headingDeg.toFixed(1)}`);
}

function Heading(props: {
  variant: 'labelLarge' | 'bodySmall';
  style: TextStyle;
}): ReactElement | null {
  const { t } = useTranslation();
  const bearing = useFlightCamera(({ camera }) => camera && bearingText(camera.headingDeg));
  const isCramped = useIsCramped();
  if (!bearing) return null;
  return <Text {...props}>{isCramped ? bearing : t('terrain.facing', { bearing })}</Text>;
}

export function TerrainControls({ zones }: { zones: KeepOutZones }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isLow = height / fontScale < ROOMY_HEIGHT;
  const isRoomy = isWide && !isLow;
  const look = {
    icon: 'panorama-variant-outline',
    label: t('screens.look'),
    onPress: lookAround,
  } as const;
  const [isPadOpen, setPadOpen] = useState(isRoomy);
  return (
    <View style={styles.layer}>
      {!isLow && (
        <View style={[styles.row, styles.top]}>
          <KeepOut zones={zones} style={styles.shrinks}>
            <Heading variant="labelLarge" style={styles.heading} />
          </KeepOut>
          <KeepOut zones={zones} style={styles.shrinks}>
            <ActionButton mode="contained" {...look} />
          </KeepOut>
        </View>
      )}
      <View style={styles.notices}>
        <KeepOut zones={zones} style={styles.noticeStack}>
          <NoticeStack>
            <TerrainNotices />
          </NoticeStack>
        </KeepOut>
      </View>
      <View style={[styles.row, styles.bottom]}>
        <KeepOut zones={zones} style={[styles.altitude, isLow && styles.lowAltitude]}>
          <AltitudeCard hint={isRoomy && Platform.OS === 'web' ? t('terrain.hint') : undefined}>
            {isLow && <Heading variant="bodySmall" style={styles.lowHeading} />}
          </AltitudeCard>
          <View style={[styles.buttons, isWide && styles.flat]}>
            {isLow && <RoundButton {...look} />}
            <RoundButton
              icon="gamepad-outline"
              label={t(isPadOpen ? 'terrain.hidePad' : 'terrain.showPad')}
              active={isPadOpen}
              onPress={() => setPadOpen(!isPadOpen)}
            />
          </View>
        </KeepOut>
        {isPadOpen && (
          <KeepOut zones={zones} style={styles.pad}>
            <FlightPad />
          </KeepOut>
        )}
      </View>
      <KeepOut zones={zones} style={styles.chips}>
        {height / fontScale > CHIPS_HEIGHT && <KindChips />}
      </KeepOut>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  top: { paddingTop: GUTTER, alignItems: 'center', justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
  heading: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: 12,
    overflow: 'hidden',
    color: OVERLAY.text,
    backgroundColor: OVERLAY.fill,
  },
  notices: {
    flex: 1,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  noticeStack: { flexShrink: 1, maxWidth: '100%' },
  bottom: { flexWrap: 'wrap-reverse', alignItems: 'flex-start' },
  altitude: {
    flexGrow: 1,
    flexBasis: 280,
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
  },
  lowAltitude: { maxWidth: 500 },
  lowHeading: { color: OVERLAY.quietText },
  buttons: { gap: 8 },
  flat: { flexDirection: 'row' },
  pad: { marginLeft: 'auto' },
  chips: { minHeight: 8, alignSelf: 'flex-start', maxWidth: '100%' },
});
