import { RAD_PER_DEG } from '@core/geo/angles';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import type { AreaExtent } from '@core/map/area';
import type { Units } from '@core/models/settings';
import { distanceText, numberText } from '@lib/format';
import { t } from '@lib/i18n';

export function sizeText(bytes: number): string {
  const megabytes = Math.max(0.1, bytes / 1e6);
  return t('areas.megabytes', { value: numberText(megabytes, megabytes < 9.95 ? 1 : 0) });
}

/** "50 km × 50 km, zoom 2 to 13" */
export function extentText({ bbox, minZoom, maxZoom }: AreaExtent, units: Units): string {
  const [west, south, east, north] = bbox;
  const mPerDeg = EARTH_RADIUS_M * RAD_PER_DEG;
  const widthM = (east - west) * mPerDeg * Math.cos(((south + north) / 2) * RAD_PER_DEG);
  return t('areas.summary', {
    width: distanceText(widthM, units),
    height: distanceText((north - south) * mPerDeg, units),
    minZoom,
    maxZoom,
  });
}
