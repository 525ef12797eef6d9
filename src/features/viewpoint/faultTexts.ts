import type { AltitudeUnit } from '@core/geo/typedAltitude';
import type { PositionFaults } from '@core/geo/typedPosition';
import { MAX_ALTITUDE_M } from '@core/models/position';
import { heightText } from '@lib/format';
import { t } from '@lib/i18n';

export function faultTexts(
  { lat, lon, altitude }: PositionFaults,
  unit: AltitudeUnit,
): Record<keyof PositionFaults, string | undefined> {
  const limit = heightText(MAX_ALTITUDE_M, unit === 'm' ? 'metric' : 'imperial');
  return {
    lat: lat && t(`viewpoint.faults.lat.${lat}`),
    lon: lon && t(`viewpoint.faults.lon.${lon}`),
    altitude: altitude && t(`viewpoint.faults.altitude.${altitude}`, { limit }),
  };
}
