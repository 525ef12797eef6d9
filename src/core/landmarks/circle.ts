import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap180 } from '@core/geo/angles';
import { EARTH_RADIUS_M, greatCircleM } from '@core/geo/sphere';
import type { Landmark } from '@core/models/landmark';
import type { LatLon } from '@core/models/position';
import { BOUND_UNITS_PER_DEG, type CellTable } from '@core/pack/landmarkCells';
import { UNITS_PER_DEG, type LandmarkCell } from '@core/pack/landmarkRows';

/** A cell whose bounds reach into a circle. */
export interface NearCell {
  cell: number;
  /** From the centre to the nearest point of the bounds. */
  nearestM: number;
  isWhollyInside: boolean;
}

export function cellsInCircle(table: CellTable, centre: LatLon, radiusM: number): NearCell[] {
  const arcRad = radiusM / EARTH_RADIUS_M;
  const arcDeg = arcRad * DEG_PER_RAD;
  const holdsPole = Math.abs(centre.lat) + arcDeg >= 90;
  const lonReachDeg = holdsPole
    ? 180
    : Math.asin(Math.sin(arcRad) / Math.cos(centre.lat * RAD_PER_DEG)) * DEG_PER_RAD;
  const southmost = (centre.lat - arcDeg) * BOUND_UNITS_PER_DEG;
  const northmost = (centre.lat + arcDeg) * BOUND_UNITS_PER_DEG;
  const { west, south, east, north } = table;
  const near: NearCell[] = [];
  for (let cell = 0, end = west.length; cell < end; cell++) {
    if (north[cell]! < southmost || south[cell]! > northmost) continue;
    const halfWidthDeg = (east[cell]! - west[cell]!) / BOUND_UNITS_PER_DEG / 2;
    const middleLon = west[cell]! / BOUND_UNITS_PER_DEG + halfWidthDeg;
    const offsetDeg = Math.abs(wrap180(middleLon - centre.lon));
    const gapDeg = Math.max(0, offsetDeg - halfWidthDeg);
    if (gapDeg > lonReachDeg) continue;

    const southLat = south[cell]! / BOUND_UNITS_PER_DEG;
    const northLat = north[cell]! / BOUND_UNITS_PER_DEG;
    const nearestM = Math.min(
      distanceToM(
        centre,
        clamp(closestLatOnMeridian(centre.lat, gapDeg), southLat, northLat),
        gapDeg,
      ),
      distanceToM(centre, southLat, gapDeg),
      distanceToM(centre, northLat, gapDeg),
    );
    if (nearestM > radiusM) continue;
    const farDeg = offsetDeg + halfWidthDeg;
    // Within a quarter turn, a box's farthest point is a corner.
    const isWhollyInside =
      farDeg < 90 &&
      distanceToM(centre, southLat, farDeg) < radiusM &&
      distanceToM(centre, northLat, farDeg) < radiusM;
    near.push({ cell, nearestM, isWhollyInside });
  }
  return near;
}

function distanceToM(centre: LatLon, lat: number, lonOffsetDeg: number): number {
  return greatCircleM(centre, { lat, lon: centre.lon + lonOffsetDeg });
}

function closestLatOnMeridian(lat: number, lonOffsetDeg: number): number {
  const latRad = lat * RAD_PER_DEG;
  const across = Math.cos(latRad) * Math.cos(lonOffsetDeg * RAD_PER_DEG);
  return Math.atan2(Math.sin(latRad), across) * DEG_PER_RAD;
}

/** Works on the columns, and compares haversines, so that rows outside cost next to nothing. */
export function rowsInCircle(cell: LandmarkCell, centre: LatLon, radiusM: number): Landmark[] {
  const { sin, cos } = Math;
  const { lat, lon } = cell.columns;
  const radPerUnit = RAD_PER_DEG / UNITS_PER_DEG;
  const centreLatRad = centre.lat * RAD_PER_DEG;
  const centreLonRad = centre.lon * RAD_PER_DEG;
  const cosCentre = cos(centreLatRad);
  const arcRad = Math.min(radiusM / EARTH_RADIUS_M, Math.PI);
  const limit = sin(arcRad / 2) ** 2;
  const inside: Landmark[] = [];
  let landmarks: readonly Landmark[] | undefined;
  for (let row = 0, end = lat.length; row < end; row++) {
    const latRad = lat[row]! * radPerUnit;
    const northRad = latRad - centreLatRad;
    if (northRad > arcRad || northRad < -arcRad) continue;
    const sinHalfLat = sin(northRad / 2);
    const sinHalfLon = sin((lon[row]! * radPerUnit - centreLonRad) / 2);
    if (sinHalfLat * sinHalfLat + cosCentre * cos(latRad) * sinHalfLon * sinHalfLon > limit)
      continue;
    landmarks ??= cell.landmarks();
    inside.push(landmarks[row]!);
  }
  return inside;
}
