import { DEG_PER_RAD, RAD_PER_DEG, clamp, wrap180 } from '@core/geo/angles';
import { EARTH_RADIUS_M, greatCircleM, trueBearingDeg } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';
import type { Relief } from '@core/terrain/relief';
import type { Job } from '@core/work/job';

import { gapAt, gapsFarToNear, gridLinesDeg } from './gridLines';
import { slopesOf } from './slopes';
import { pullsOf } from './summitPulls';

/** A grid of vertices, row by row from the south-west. The Earth's curve is left to the camera. */
export interface TerrainMesh {
  centre: LatLon;
  radiusM: number;
  lats: number[];
  /** They run on past ±180°. */
  lons: number[];
  /** For each vertex: metres east and north of the centre, and height above sea level. */
  positionsM: Float32Array;
  /** For each vertex: the rise for a metre east and for a metre north. */
  slopes: Float32Array;
  /** Far to near, which hides the right faces even with Android's 16-bit depth buffer. */
  triangles: Uint32Array;
}

type Grid = Omit<TerrainMesh, 'slopes' | 'triangles'>;
type Heights = Pick<Relief, 'heightAtM'>;

/** Metres east and north on a mesh's plane. */
export function onPlane(centre: LatLon, place: LatLon): [eastM: number, northM: number] {
  const distanceM = greatCircleM(centre, place);
  const bearingRad = trueBearingDeg(centre, place) * RAD_PER_DEG;
  return [distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad)];
}

/** How far a circle reaches from its centre. Around a pole it takes in every longitude. */
export function reachDeg(centre: LatLon, radiusM: number): LatLon {
  const arcRad = radiusM / EARTH_RADIUS_M;
  const sinLon = Math.sin(arcRad) / Math.cos(centre.lat * RAD_PER_DEG);
  return { lat: arcRad * DEG_PER_RAD, lon: sinLon < 1 ? Math.asin(sinLon) * DEG_PER_RAD : 180 };
}

function gridLon(grid: Grid, lon: number): number {
  return grid.centre.lon + wrap180(lon - grid.centre.lon);
}

/** Places rows on the plane as `onPlane` would, within a metre, with no trigonometry a vertex. */
function rowFiller(grid: Grid, heights: Heights): (row: number) => void {
  const { centre, lats, lons, positionsM } = grid;
  const sinLons = lons.map((lon) => Math.sin((lon - centre.lon) * RAD_PER_DEG));
  const cosLons = lons.map((lon) => Math.cos((lon - centre.lon) * RAD_PER_DEG));
  const wrappedLons = lons.map(wrap180);
  return (row) => {
    const lat = lats[row]!;
    const cosLat = Math.cos(lat * RAD_PER_DEG);
    const northOfAxis = Math.cos(centre.lat * RAD_PER_DEG) * Math.sin(lat * RAD_PER_DEG);
    const northPerCosLon = Math.sin(centre.lat * RAD_PER_DEG) * cosLat;
    for (let column = 0, at = row * lons.length * 3; column < lons.length; column++, at += 3) {
      const east = cosLat * sinLons[column]!;
      const north = northOfAxis - northPerCosLon * cosLons[column]!;
      // From the sine of the arc to the arc: asin x ≈ x + x³/6.
      const scaleM = EARTH_RADIUS_M * (1 + (east * east + north * north) / 6);
      positionsM[at] = east * scaleM;
      positionsM[at + 1] = north * scaleM;
      positionsM[at + 2] = heights.heightAtM(lat, wrappedLons[column]!);
    }
  };
}

/** `shares` holds the strongest pull on each vertex so far. Of two equal ones, the first stays. */
function pinSummit(grid: Grid, heights: Heights, summit: LatLon, shares: Float32Array): void {
  const { centre, lats, lons, positionsM } = grid;
  for (const pull of pullsOf({ lat: summit.lat, lon: gridLon(grid, summit.lon) }, lats, lons)) {
    const vertex = pull.row * lons.length + pull.column;
    if (pull.share <= shares[vertex]!) continue;
    shares[vertex] = pull.share;
    const heightM = heights.heightAtM(pull.lat, wrap180(pull.lon));
    positionsM.set([...onPlane(centre, pull), heightM], vertex * 3);
  }
}

/** Adds the quads of one row that touch the radius, and returns the new count of indices. */
function joinRow(
  grid: Grid,
  row: number,
  columns: number[],
  out: Uint32Array,
  count: number,
): number {
  const { positionsM, radiusM } = grid;
  const width = grid.lons.length;
  const inwardRow = grid.lats[row]! < grid.centre.lat ? width : 0;
  for (let i = 0; i < columns.length; i++) {
    const sw = row * width + columns[i]!;
    const inner = (sw + inwardRow + (positionsM[sw * 3]! < 0 ? 1 : 0)) * 3;
    const eastM = positionsM[inner]!;
    const northM = positionsM[inner + 1]!;
    if (eastM * eastM + northM * northM > radiusM * radiusM) continue;
    const se = sw + 1;
    const nw = sw + width;
    const ne = nw + 1;
    // Splitting along the more level diagonal follows ridges and valleys instead of notching them.
    const splitsAtNe =
      Math.abs(positionsM[sw * 3 + 2]! - positionsM[ne * 3 + 2]!) <
      Math.abs(positionsM[se * 3 + 2]! - positionsM[nw * 3 + 2]!);
    out[count++] = sw;
    out[count++] = se;
    out[count++] = splitsAtNe ? ne : nw;
    out[count++] = ne;
    out[count++] = nw;
    out[count++] = splitsAtNe ? sw : se;
  }
  return count;
}

/** The terrain around a place, in at most 150,000 triangles. Give the greatest summits first. */
export function* meshTerrain(
  heights: Heights,
  centre: LatLon,
  radiusM: number,
  summits: readonly LatLon[],
): Job<TerrainMesh> {
  const reach = reachDeg(centre, radiusM);
  const lats = [...new Set(gridLinesDeg(centre.lat, reach.lat).map((lat) => clamp(lat, -90, 90)))];
  const lons = gridLinesDeg(centre.lon, reach.lon);
  const positionsM = new Float32Array(lats.length * lons.length * 3);
  const grid = { centre, radiusM, lats, lons, positionsM };

  const fillRow = rowFiller(grid, heights);
  for (let row = 0; row < lats.length; row++) {
    fillRow(row);
    yield;
  }
  const slopes = yield* slopesOf(lats, lons, positionsM);
  const shares = new Float32Array(lats.length * lons.length);
  for (const summit of summits) {
    pinSummit(grid, heights, summit, shares);
    yield;
  }

  const triangles = new Uint32Array((lats.length - 1) * (lons.length - 1) * 6);
  const columns = gapsFarToNear(lons, centre.lon);
  let count = 0;
  for (const row of gapsFarToNear(lats, centre.lat)) {
    count = joinRow(grid, row, columns, triangles, count);
    yield;
  }
  return { ...grid, slopes, triangles: triangles.subarray(0, count) };
}

/** A height that the mesh stays under at a place; −Infinity off the mesh. */
export function meshCeilingM(mesh: TerrainMesh, place: LatLon): number {
  const { lats, lons, positionsM } = mesh;
  const row = gapAt(lats, place.lat);
  const column = gapAt(lons, gridLon(mesh, place.lon));
  let ceilingM = -Infinity;
  if (row < 0 || column < 0) return ceilingM;
  // One ring beyond the quad's own corners, since a summit may have drawn those aside.
  for (let r = Math.max(0, row - 1); r < Math.min(lats.length, row + 3); r++) {
    for (let c = Math.max(0, column - 1); c < Math.min(lons.length, column + 3); c++) {
      ceilingM = Math.max(ceilingM, positionsM[(r * lons.length + c) * 3 + 2]!);
    }
  }
  return ceilingM;
}
