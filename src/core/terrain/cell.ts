import { RAD_PER_DEG } from '@core/geo/angles';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';

export const M_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;

/** A cell is bounded in blocks, this many to a side, so that rays can skip what lies below them. */
export const BLOCKS_PER_DEG = 24;

const BUCKETS_PER_DEG = 60;

/** A known height that the grid misses. The ground is drawn toward it from `reachM` around. */
export interface Pin extends LatLon {
  heightM: number;
  reachM: number;
  /** A summit only raises the ground; a valley floor only lowers it. */
  isSummit: boolean;
}

/** One degree of posts, both edges included, in rows from the south-west corner. */
export interface TerrainGrid {
  south: number;
  west: number;
  postsPerDeg: number;
  postsM: Int16Array;
}

/** A grid and the pins that reach into it. Its `x` and `y` run east and north, from 0 to 1. */
export interface TerrainSurface extends TerrainGrid {
  pins: Pin[];
  /** For each pin, PIN_FIELDS numbers: x, y, reaches per unit of x and of y, height, 1 if a summit. */
  pinTable: Float32Array;
  /** For each bucket, where its chain starts in `links`; 0 for none. */
  buckets: Uint16Array;
  /** Pairs of a pin's place in `pinTable` and the next link. */
  links: Int32Array;
}

export interface TerrainBounds {
  blockTopM: Int16Array;
  /** The steepest rise over run in each block. */
  blockSlope: Float32Array;
  topM: number;
}

export type TerrainCell = TerrainSurface & TerrainBounds;

const PIN_FIELDS = 6;

/** A pin's share of the height, from 1 at the pin to 0 at its reach. */
export function pinShare(reaches: number): number {
  return (1 - reaches) * (1 - reaches);
}

/** The fastest that `pinShare` changes. */
export const PIN_SHARE_SLOPE = 2;

/** How far a pin reaches, in degrees of longitude and latitude. */
export function pinReachDeg({ lat, reachM }: Pin): [number, number] {
  const latDeg = reachM / M_PER_DEG;
  return [latDeg / Math.cos(lat * RAD_PER_DEG), latDeg];
}

/** The first and last column and row of a rectangle. */
export type Squares = [west: number, south: number, east: number, north: number];

/** The squares that a pin touches when the cell is cut `perDeg` to a side. */
export function pinSquares(grid: TerrainGrid, pin: Pin, perDeg: number): Squares {
  const [lonDeg, latDeg] = pinReachDeg(pin);
  const x = pin.lon - grid.west;
  const y = pin.lat - grid.south;
  return [
    Math.max(0, Math.floor((x - lonDeg) * perDeg)),
    Math.max(0, Math.floor((y - latDeg) * perDeg)),
    Math.min(perDeg - 1, Math.floor((x + lonDeg) * perDeg)),
    Math.min(perDeg - 1, Math.floor((y + latDeg) * perDeg)),
  ];
}

/** A pin's longitude must be on the cell's side of the antimeridian, even if that is past ±180. */
export function pinnedSurface(grid: TerrainGrid, pins: Pin[]): TerrainSurface {
  const pinTable = new Float32Array(pins.length * PIN_FIELDS);
  const buckets = new Uint16Array(BUCKETS_PER_DEG * BUCKETS_PER_DEG);
  const links = [0, 0];
  for (let index = 0; index < pins.length; index++) {
    const pin = pins[index]!;
    const at = index * PIN_FIELDS;
    const reachDeg = pinReachDeg(pin);
    pinTable[at] = pin.lon - grid.west;
    pinTable[at + 1] = pin.lat - grid.south;
    pinTable[at + 2] = 1 / reachDeg[0];
    pinTable[at + 3] = 1 / reachDeg[1];
    pinTable[at + 4] = pin.heightM;
    pinTable[at + 5] = pin.isSummit ? 1 : 0;
    const squares = pinSquares(grid, pin, BUCKETS_PER_DEG);
    for (let row = squares[1]; row <= squares[3]; row++) {
      for (let column = squares[0]; column <= squares[2]; column++) {
        const bucket = row * BUCKETS_PER_DEG + column;
        buckets[bucket] = links.push(at, buckets[bucket]!) - 2;
      }
    }
  }
  return { ...grid, pins, pinTable, buckets, links: new Int32Array(links) };
}

/** Bilinear between the posts, then drawn toward the pins. `x` and `y` must be below 1. */
export function surfaceHeightM(surface: TerrainSurface, x: number, y: number): number {
  const { postsPerDeg, postsM } = surface;
  const column = (x * postsPerDeg) | 0;
  const row = (y * postsPerDeg) | 0;
  const eastward = x * postsPerDeg - column;
  const southWest = row * (postsPerDeg + 1) + column;
  const northWest = southWest + postsPerDeg + 1;
  let southM = postsM[southWest]!;
  let northM = postsM[northWest]!;
  southM += (postsM[southWest + 1]! - southM) * eastward;
  northM += (postsM[northWest + 1]! - northM) * eastward;
  const gridM = southM + (northM - southM) * (y * postsPerDeg - row);

  const bucket = ((y * BUCKETS_PER_DEG) | 0) * BUCKETS_PER_DEG + ((x * BUCKETS_PER_DEG) | 0);
  let link = surface.buckets[bucket]!;
  if (link === 0) return gridM;

  const { pinTable, links } = surface;
  let raiseM = 0;
  let lowerM = 0;
  let summitShare = 0;
  for (; link !== 0; link = links[link + 1]!) {
    const at = links[link]!;
    const east = (x - pinTable[at]!) * pinTable[at + 2]!;
    const north = (y - pinTable[at + 1]!) * pinTable[at + 3]!;
    const squared = east * east + north * north;
    if (squared >= 1) continue;
    const share = pinShare(Math.sqrt(squared));
    const pullM = (pinTable[at + 4]! - gridM) * share;
    if (pinTable[at + 5] === 1) {
      if (pullM > raiseM) raiseM = pullM;
      if (share > summitShare) summitShare = share;
    } else if (pullM < lowerM) lowerM = pullM;
  }
  // A valley gives way to a summit, which so keeps its listed height.
  return gridM + raiseM + lowerM * (1 - summitShare);
}
