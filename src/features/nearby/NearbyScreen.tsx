import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { Text } from 'react-native-paper';

import type { Sighting } from '@core/models/sighting';
import { sortedBy, type Measure } from '@core/radar/order';
import { KindChips } from '@features/shell/KindChips';
import { SceneNotices } from '@features/shell/SceneNotices';
import { PageFrame } from '@features/shell/PageFrame';
import { numberText } from '@lib/format';
import { BlankState } from '@ui/BlankState';
import { ChoiceRow } from '@ui/ChoiceRow';
import { COLUMN, GUTTER, TOUCH_TARGET } from '@ui/theme';
import { TwoPanes } from '@ui/TwoPanes';
import { useIsWide } from '@ui/useIsWide';

import { HiddenToggle } from './HiddenToggle';
import { NearbyRow } from './NearbyRow';
import { RadiusChoice } from './RadiusChoice';
import { useEmptyHint } from './useEmptyHint';
import { useListed } from './useListed';

const renderRow: ListRenderItem<Sighting> = ({ item }) => <NearbyRow sighting={item} />;

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const { sightings, hiddenCount, isLoading, isEmpty } = useListed();
  const emptyHint = useEmptyHint(hiddenCount);
  const isWide = useIsWide();
  const [measure, setMeasure] = useState<Measure>('distanceM');
  const rows = useMemo(() => sortedBy(sightings, measure), [sightings, measure]);

  const controls = (
    <View>
      <View style={styles.choices}>
        <SceneNotices />
        <RadiusChoice hideLabel />
        <ChoiceRow<Measure>
          hideLabel
          label={t('nearby.order')}
          value={measure}
          choices={[
            { value: 'distanceM', label: t('nearby.distance') },
            { value: 'bearingDeg', label: t('nearby.bearing') },
          ]}
          onChange={setMeasure}
        />
      </View>
      <KindChips wrap={isWide} />
      <View style={styles.counts}>
        <Text variant="titleSmall" role="status">
          {isLoading
            ? t('shell.loading')
            : t('nearby.count', { count: rows.length, value: numberText(rows.length) })}
        </Text>
        <HiddenToggle count={hiddenCount} />
      </View>
    </View>
  );

  const list = (
    <FlatList
      data={rows}
      keyExtractor={({ landmark }) => landmark.id}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={7}
      ListHeaderComponent={isWide ? null : controls}
      ListEmptyComponent={
        isEmpty ? <BlankState icon="binoculars" title={t('nearby.empty')} hint={emptyHint} /> : null
      }
      contentContainerStyle={styles.column}
    />
  );
  return (
    <PageFrame title={t('screens.nearby')}>
      {isWide ? <TwoPanes side={controls}>{list}</TwoPanes> : list}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, flexGrow: 1 },
  choices: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  counts: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 16,
  },
});
