import type { LatLon } from '@core/models/position';
import { latLonText } from '@lib/format';
import { t } from '@lib/i18n';
import { showToast } from '@state/toast';
import { setManualViewpoint, useViewpoint } from '@state/viewpoint';

export function moveViewpoint(place: LatLon): void {
  const { active } = useViewpoint.getState();
  // A typed cruise altitude carries over; a GPS altitude belongs to the place left behind.
  const height = active.mode === 'manual' ? active : { altitudeM: 0, altitudeRef: 'agl' as const };
  setManualViewpoint({ ...height, ...place });
  showToast(t('viewpoint.moved', { place: latLonText(place) }));
}
