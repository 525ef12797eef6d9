import { router, usePathname } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { greatCircleM, trueBearingDeg } from '@core/geo/sphere';
import { MAX_RADIUS_M } from '@core/landmarks/sighting';
import type { Landmark } from '@core/models/landmark';
import { HERE_WITHIN_M } from '@core/models/sighting';
import { STATE_NAMES } from '@core/models/states';
import { leaveSearchFor } from '@features/search/leaveSearch';
import { bearingText, distanceText, heightText } from '@lib/format';
import { focusMapOn } from '@state/mapFocus';
import { saveLandmark, useIsLandmarkSaved } from '@state/saved';
import { useSettings } from '@state/settings';
import { clearSelection, closeSheet } from '@state/sheets';
import { standOnLandmark, useViewpoint } from '@state/viewpoint';
import { ActionButton } from '@ui/ActionButton';
import { KindIcon } from '@ui/KindIcon';
import { Sheet } from '@ui/Sheet';

import { Figure } from './Figure';
import { TurnBanner } from './TurnBanner';
import { useGroundHeight } from './useGroundHeight';
import { useSighting } from './useSighting';

export function LandmarkSheet({ landmark }: { landmark: Landmark }): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const viewpoint = useViewpoint((state) => state.active);
  const isSaved = useIsLandmarkSaved(landmark.id);
  const sighting = useSighting(landmark);
  const groundM = useGroundHeight(landmark.elevationM === null ? landmark : null);

  const { name, kind, elevationM, heightM, state } = landmark;
  const distanceM = greatCircleM(viewpoint, landmark);
  const bearingDeg = trueBearingDeg(viewpoint, landmark);
  const isHere = distanceM < HERE_WITHIN_M;
  // So far off, it is mostly the Earth's curve that is in the way.
  const unseen = distanceM > MAX_RADIUS_M ? 'landmark.tooFar' : 'landmark.hidden';
  const sight = sighting && t(sighting.visible ? 'landmark.inView' : unseen);
  const subtitle = [
    t(`kinds.${kind}.name`),
    STATE_NAMES[state],
    heightM !== null && t('landmark.height', { height: heightText(heightM, units) }),
    isHere ? t('landmark.here') : sight,
  ];

  const isInSearch = usePathname() === '/search';
  const standOn = (): void => {
    clearSelection();
    standOnLandmark(landmark);
    if (isInSearch) leaveSearchFor(name);
  };
  const showOnMap = (): void => {
    closeSheet();
    focusMapOn(landmark);
    // Between tabs there is nothing to dismiss, and `dismissTo` then does nothing.
    if (router.canDismiss()) router.dismissTo('/map');
    else router.navigate('/map');
  };

  return (
    <Sheet
      title={name}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      icon={<KindIcon kind={kind} size={32} />}
      onClose={closeSheet}
    >
      {!isHere && <TurnBanner bearingDeg={bearingDeg} />}
      <View style={styles.row}>
        <Figure value={distanceText(distanceM, units, 'exact')} caption={t('landmark.distance')} />
        {!isHere && <Figure value={bearingText(bearingDeg)} caption={t('landmark.bearing')} />}
        {elevationM !== null && (
          <Figure value={heightText(elevationM, units)} caption={t('landmark.elevation')} />
        )}
        {groundM !== null && (
          <Figure
            value={t('landmark.about', { height: heightText(groundM, units) })}
            caption={t('landmark.groundElevation')}
          />
        )}
      </View>
      <View style={styles.row}>
        <ActionButton
          mode="contained"
          label={t('landmark.setViewpoint')}
          onPress={standOn}
          style={styles.action}
        />
        <View style={[styles.row, styles.pair]}>
          <ActionButton
            mode="outlined"
            label={t('landmark.showOnMap')}
            onPress={showOnMap}
            style={styles.action}
          />
          <ActionButton
            mode="outlined"
            label={t(isSaved ? 'landmark.saved' : 'common.save')}
            onPress={() => void saveLandmark(landmark)}
            style={styles.action}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // These two wrap together, so that the main action has the first row to itself.
  pair: { flexGrow: 1, maxWidth: '100%' },
  action: { flexGrow: 1, paddingHorizontal: 12 },
});
