import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { HERE_WITHIN_M, type Sighting } from '@core/models/sighting';
import { bearingText, distanceText } from '@lib/format';
import { useSettings } from '@state/settings';
import { openLandmarkSheet } from '@state/sheets';
import { Glyph } from '@ui/Glyph';
import { KindIcon } from '@ui/KindIcon';
import { PlaceRow } from '@ui/PlaceRow';

import { spokenListed } from './spokenListed';

export const NearbyRow = memo(function NearbyRow(props: { sighting: Sighting }): ReactElement {
  const { landmark, distanceM, bearingDeg, visible } = props.sighting;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useSettings((settings) => settings.units);
  const isHere = distanceM < HERE_WITHIN_M;
  const details = [
    t(`kinds.${landmark.kind}.name`),
    isHere ? t('landmark.here') : bearingText(bearingDeg),
  ];
  return (
    <PlaceRow
      icon={<KindIcon kind={landmark.kind} />}
      name={landmark.name}
      details={[...details, ...(visible ? [] : [t('nearby.behind')])].join(' · ')}
      distance={distanceText(distanceM, units)}
      spoken={spokenListed(props.sighting, units, null)}
      onPress={() => openLandmarkSheet(landmark)}
    >
      <View style={{ transform: [{ rotate: `${isHere ? 0 : bearingDeg}deg` }] }}>
        <Glyph name={isHere ? 'map-marker' : 'arrow-up'} size={24} color={colors.secondary} />
      </View>
    </PlaceRow>
  );
});
