import { useTranslation } from 'react-i18next';

import { LANDMARK_KINDS } from '@core/models/landmark';
import { RADII_KM } from '@core/models/settings';
import { useSettings } from '@state/settings';

/** What to change when there is nothing to show. */
export function useEmptyHint(hiddenCount: number): string {
  const { t } = useTranslation();
  const kindCount = useSettings((settings) => settings.kinds.length);
  const radiusKm = useSettings((settings) => settings.radiusKm);
  if (kindCount === 0) return t('nearby.hints.noKinds');
  if (hiddenCount > 0) return t('nearby.hints.hidden');
  if (radiusKm < Math.max(...RADII_KM)) return t('nearby.hints.wider');
  return t(kindCount < LANDMARK_KINDS.length ? 'nearby.hints.kinds' : 'nearby.hints.move');
}
