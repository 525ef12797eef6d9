import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { plotDots } from '@core/radar/plot';
import { HiddenToggle } from '@features/nearby/HiddenToggle';
import { RadiusChoice } from '@features/nearby/RadiusChoice';
import { useEmptyHint } from '@features/nearby/useEmptyHint';
import { useListed } from '@features/nearby/useListed';
import { KindChips } from '@features/shell/KindChips';
import { SceneNotices } from '@features/shell/SceneNotices';
import { TabFrame } from '@features/shell/TabFrame';
import { useIsShown } from '@features/shell/useIsShown';
import { numberText } from '@lib/format';
import { useSettings } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { GUTTER, TOUCH_TARGET } from '@ui/theme';
import { TwoPanes } from '@ui/TwoPanes';
import { useIsWide } from '@ui/useIsWide';

import { OrientationChoice, useIsHeadingUp } from './OrientationChoice';
import { RIM_PX, RadarDisc } from './RadarDisc';

export function RadarScreen(): ReactElement {
  return <TabFrame>{useIsShown() && <Radar />}</TabFrame>;
}

function Radar(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isHeadingUp = useIsHeadingUp();
  const radiusKm = useSettings((settings) => settings.radiusKm);
  const { sightings, hiddenCount, isLoading, isEmpty } = useListed();
  const emptyHint = useEmptyHint(hiddenCount);
  const [radiusPx, setRadiusPx] = useState(0);
  const dots = useMemo(
    () => (radiusPx > 0 ? plotDots(sightings, radiusKm * 1000, radiusPx) : []),
    [sightings, radiusKm, radiusPx],
  );

  function summary(): string {
    if (isLoading) return t('shell.loading');
    if (isEmpty) return `${t('nearby.empty')}. ${emptyHint}`;
    const total = numberText(sightings.length);
    return dots.length < sightings.length
      ? t('radar.thinned', { shown: dots.length, total })
      : t('nearby.count', { count: sightings.length, value: total });
  }

  // The controls come first for keyboards and screen readers, ahead of a hundred dots.
  const controls = (
    <View style={isWide && styles.panel}>
      <View style={styles.choices}>
        <SceneNotices />
        <View style={styles.counts}>
          <Text variant="bodyMedium" role="status" style={styles.summary}>
            {summary()}
          </Text>
          <HiddenToggle count={hiddenCount} />
        </View>
        <RadiusChoice hideLabel />
        <View style={styles.row}>
          <OrientationChoice style={styles.grow} />
          <ActionButton
            mode="outlined"
            icon="format-list-bulleted"
            label={t('screens.nearby')}
            onPress={() => router.push('/nearby')}
            style={styles.grow}
          />
        </View>
      </View>
      <KindChips wrap={isWide} />
    </View>
  );
  const disc = (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setRadiusPx(Math.floor(Math.min(layout.width, layout.height) / 2) - RIM_PX)
      }
    >
      {radiusPx > 0 && <RadarDisc dots={dots} radiusPx={radiusPx} isHeadingUp={isHeadingUp} />}
    </View>
  );

  return isWide ? (
    <TwoPanes side={controls}>{disc}</TwoPanes>
  ) : (
    <ScrollView contentContainerStyle={styles.narrow}>
      {controls}
      {disc}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  narrow: { flexGrow: 1, flexDirection: 'column-reverse' },
  panel: { paddingTop: GUTTER },
  stage: { flex: 1, minHeight: 260, margin: 4, alignItems: 'center', justifyContent: 'center' },
  choices: { gap: 8, paddingHorizontal: GUTTER },
  counts: { minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'flex-end' },
  summary: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1, flexShrink: 1 },
});
