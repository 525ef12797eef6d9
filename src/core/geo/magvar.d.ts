declare module 'magvar' {
  /** Angles in degrees, `f` in nanotesla, altitude in kilometres. */
  export function calculateMagneticField(
    decimalYear: number,
    lat: number,
    lon: number,
    altitudeKm?: number,
  ): { declination: number; inclination: number; f: number };
}
