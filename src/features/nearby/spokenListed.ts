import type { Units } from '@core/models/settings';
import type { Sighting } from '@core/models/sighting';
import { spokenSighting } from '@lib/format';
import { t } from '@lib/i18n';

/** The spoken form, which also says what the eye learns from dimming. */
export function spokenListed(sighting: Sighting, units: Units, headingDeg: number | null): string {
  const spoken = spokenSighting(sighting, units, headingDeg);
  return sighting.visible ? spoken : t('nearby.spokenBehind', { sighting: spoken });
}
