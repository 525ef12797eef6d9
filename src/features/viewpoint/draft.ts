import { M_PER_ALTITUDE_UNIT, type AltitudeUnit } from '@core/geo/typedAltitude';
import { readPosition, type PositionFaults, type TypedPosition } from '@core/geo/typedPosition';
import type { Position } from '@core/models/position';
import type { Units } from '@core/models/settings';

/** What the user has changed in the form. The other fields show the position being edited. */
export type Draft = Partial<TypedPosition>;

export interface Form {
  typed: TypedPosition;
  position: Position | null;
  faults: PositionFaults;
  isChanged: boolean;
}

function degreesText(deg: number): string {
  return String(Number(deg.toFixed(5)));
}

export function readForm(base: Position, draft: Draft, units: Units): Form {
  const unit: AltitudeUnit = draft.unit ?? (units === 'metric' ? 'm' : 'ft');
  const untouched: TypedPosition = {
    lat: degreesText(base.lat),
    lon: degreesText(base.lon),
    altitude: String(Math.round(base.altitudeM / M_PER_ALTITUDE_UNIT[unit])),
    altitudeRef: base.altitudeRef,
    unit,
  };
  const typed = { ...untouched, ...draft, unit };
  const { position, faults } = readPosition(typed);
  const isSame = (field: keyof TypedPosition): boolean => typed[field] === untouched[field];
  const isSamePlace = isSame('lat') && isSame('lon');
  return {
    typed,
    faults,
    // Fields show rounded values; one that is left alone keeps its exact value.
    position: position && {
      ...position,
      ...(isSamePlace && { lat: base.lat, lon: base.lon }),
      ...(isSame('altitude') && { altitudeM: base.altitudeM }),
    },
    isChanged: !(isSamePlace && isSame('altitude') && isSame('altitudeRef')),
  };
}
