import type { AltitudeRef, Position } from '../models/position';
import { readAltitude, type AltitudeFault, type AltitudeUnit } from './typedAltitude';
import { readCoordinate, splitPair, type Axis, type CoordinateFault } from './typedCoordinates';

export interface TypedPosition extends Record<Axis, string> {
  altitude: string;
  unit: AltitudeUnit;
  altitudeRef: AltitudeRef;
}

export interface PositionFaults extends Partial<Record<Axis, CoordinateFault>> {
  altitude?: AltitudeFault;
}

/** The one check behind the viewpoint form, the editor in Saved and links. */
export function readPosition(typed: TypedPosition): {
  position: Position | null;
  faults: PositionFaults;
} {
  const pair = splitPair(typed.lat) ?? splitPair(typed.lon) ?? typed;
  const lat = readCoordinate(pair.lat, 'lat');
  const lon = readCoordinate(pair.lon, 'lon');
  const altitude = readAltitude(typed.altitude, typed.unit);
  const { altitudeRef } = typed;
  return {
    position:
      'value' in lat && 'value' in lon && 'value' in altitude
        ? { lat: lat.value, lon: lon.value, altitudeM: altitude.value, altitudeRef }
        : null,
    faults: {
      ...('fault' in lat && { lat: lat.fault }),
      ...('fault' in lon && { lon: lon.fault }),
      ...('fault' in altitude && { altitude: altitude.fault }),
    },
  };
}
