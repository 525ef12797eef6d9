import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapArea } from '@core/map/area';
import type { MapWindow } from '@core/map/mercator';
import { tilesFill } from '@core/map/tiles';
import type { LatLon } from '@core/models/position';
import { KeepOut, type KeepOutZones } from '@features/horizon/keepOut';
import { KindChips } from '@features/shell/KindChips';
import { useViewpoint } from '@state/viewpoint';
import { NoticeStack } from '@ui/NoticeStack';
import { RoundButton } from '@ui/RoundButton';
import { GUTTER } from '@ui/theme';
import { useIsCramped } from '@ui/useIsCramped';

import { MapButton } from './MapButton';
import { moveViewpoint } from './moveViewpoint';
import { GridKey, TileCredits } from './TileNotes';

/** Under this height, as on a phone on its side, the rail lies flat. */
const LOW_WINDOW_PX = 400;

interface Props {
  view: MapWindow;
  areas: readonly MapArea[];
  zones: KeepOutZones;
  goTo: (centre: LatLon, zoom: number) => void;
  notices: ReactNode;
}

export function MapControls({ view, areas, zones, goTo, notices }: Props): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const Button = isCramped ? RoundButton : MapButton;
  const { centre, zoom, heightPx } = view;
  const readyAreas = areas.filter((area) => area.state === 'ready');
  return (
    <View style={styles.layer}>
      <KeepOut zones={zones} style={[styles.top, isCramped && styles.hugging]}>
        <View style={styles.search}>
          <Button icon="magnify" label={t('map.search')} onPress={() => router.push('/search')} />
        </View>
        <Button
          icon="format-list-bulleted"
          label={t('screens.nearby')}
          onPress={() => router.push('/nearby')}
        />
      </KeepOut>
      <View style={styles.middle}>
        <View style={styles.notes}>
          <KeepOut zones={zones} style={styles.notices}>
            <NoticeStack>{notices}</NoticeStack>
          </KeepOut>
          <KeepOut zones={zones} style={styles.key}>
            {!tilesFill(readyAreas, view) && <GridKey />}
          </KeepOut>
        </View>
        <KeepOut zones={zones} style={[styles.rail, heightPx < LOW_WINDOW_PX && styles.flat]}>
          <RoundButton icon="plus" label={t('map.zoomIn')} onPress={() => goTo(centre, zoom + 1)} />
          <RoundButton
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => goTo(centre, zoom - 1)}
          />
          <RoundButton
            icon="crosshairs-gps"
            label={t('map.showViewpoint')}
            onPress={() => goTo(useViewpoint.getState().active, zoom)}
          />
          <RoundButton
            icon="map-marker-plus-outline"
            label={t('map.setViewpoint')}
            onPress={() => moveViewpoint(centre)}
          />
        </KeepOut>
      </View>
      <KeepOut zones={zones} style={styles.foot}>
        <KindChips />
        {/* Wherever the map is: a drag can bring tiles in before it reports its window. */}
        {areas.length > 0 && <TileCredits />}
      </KeepOut>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'box-none' },
  hugging: { alignSelf: 'flex-start' },
  search: { flexGrow: 1, flexShrink: 1 },
  top: {
    maxWidth: 520,
    flexDirection: 'row',
    gap: 8,
    margin: GUTTER,
    marginBottom: 8,
    pointerEvents: 'box-none',
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  notes: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  notices: { flexShrink: 1, maxWidth: '100%' },
  key: { maxWidth: '100%', pointerEvents: 'none' },
  rail: { alignSelf: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  flat: { flexDirection: 'row' },
  foot: { alignSelf: 'flex-start', maxWidth: '100%', pointerEvents: 'box-none' },
});
