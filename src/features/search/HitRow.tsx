import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { trueBearingDeg } from '@core/geo/sphere';
import { STATE_NAMES } from '@core/models/states';
import { landmarkOf } from '@core/search/resolve';
import type { Hit } from '@core/search/search';
import { runJob } from '@core/work/job';
import { loadPack } from '@data/pack';
import { failureReason } from '@lib/failureReason';
import { distanceText, spokenSighting } from '@lib/format';
import { t } from '@lib/i18n';
import { useSettings } from '@state/settings';
import { openLandmarkSheet } from '@state/sheets';
import { showToast } from '@state/toast';
import { useViewpoint } from '@state/viewpoint';
import { KindIcon } from '@ui/KindIcon';
import { PlaceRow } from '@ui/PlaceRow';

/** The index places a landmark no better than this. */
const DISTANCE_STEP_M = 50;

async function openHit(hit: Hit): Promise<void> {
  Keyboard.dismiss();
  try {
    openLandmarkSheet(await runJob(landmarkOf(await loadPack(), hit)));
  } catch (error) {
    showToast(t('shell.dataFailed', { reason: failureReason(error as Error) }));
  }
}

export const HitRow = memo(function HitRow({ hit }: { hit: Hit }): ReactElement {
  const { t } = useTranslation();
  const units = useSettings((settings) => settings.units);
  const distanceM =
    hit.distanceM < 1000
      ? Math.round(hit.distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M
      : hit.distanceM;
  const bearingDeg = trueBearingDeg(useViewpoint.getState().active, hit);
  const state = STATE_NAMES[hit.state];
  const sighting = spokenSighting({ landmark: hit, distanceM, bearingDeg }, units, null);
  return (
    <PlaceRow
      icon={<KindIcon kind={hit.kind} />}
      name={hit.name}
      details={t('search.details', { kind: t(`kinds.${hit.kind}.name`), state })}
      distance={distanceText(distanceM, units)}
      spoken={t('search.spoken', { sighting, state })}
      onPress={() => void openHit(hit)}
    />
  );
});
