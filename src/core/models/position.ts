/** WGS84 degrees, north and east positive. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** Above ground level, or above mean sea level. */
export type AltitudeRef = 'agl' | 'msl';

export interface Position extends LatLon {
  altitudeM: number;
  altitudeRef: AltitudeRef;
}

export const MAX_ALTITUDE_M = 15_000;

export interface ActiveViewpoint extends Position {
  mode: 'gps' | 'manual';
}

/** A viewpoint set against the terrain. All heights are above sea level. */
export interface Observer extends LatLon {
  groundElevationM: number;
  /** What the viewpoint bar shows. */
  altitudeMslM: number;
  /** Where sight lines start: at least 2 m above the ground. */
  eyeMslM: number;
}
