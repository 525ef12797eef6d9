import { RAD_PER_DEG, wrap180 } from '@core/geo/angles';
import { EARTH_RADIUS_M, greatCircleM } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';
import type { Pack } from '@core/pack/reader';
import type { Job } from '@core/work/job';

import {
  listingAt,
  positionAt,
  readBlock,
  readContents,
  stateAt,
  stateMaskOf,
  type Block,
  type Contents,
  type Listing,
} from './blocks';
import { matcherFor, type Matcher } from './match';
import { interpret, type Interpretation } from './query';
import { termOf } from './words';

export const MAX_RESULTS = 50;
const NEAR_M = 10_000;
const FADE_PER_DOUBLING = 10;
/** More than any two scores differ by. */
const GROUP_STEP = 1000;

export interface Hit extends Listing {
  distanceM: number;
}

interface Found {
  score: number;
  distanceM: number;
  block: Block;
  row: number;
}

/** A block that may hold matches. */
interface Lead {
  letter: string;
  block: number;
  /** What its nearest possible landmark loses for distance. */
  leastFade: number;
  bestScore: number;
}

interface Search {
  from: LatLon;
  /** Best first. */
  found: Found[];
  /** A landmark is filed under several words, and fits several interpretations. */
  seen: Set<string>;
}

/** Prominence lost to distance: enough to order namesakes, not to bury a famous far one. */
function fadeAt(distanceM: number): number {
  return FADE_PER_DOUBLING * Math.log2(1 + distanceM / NEAR_M);
}

/** No point of the block's box is nearer: each term of the haversine at its least. */
function leastDistanceM(from: LatLon, { columns }: Contents, block: number): number {
  const south = columns.south[block]!;
  const north = columns.north[block]!;
  const halfWidthDeg = (columns.east[block]! - columns.west[block]!) / 2;
  const offCentreDeg = Math.abs(wrap180(from.lon - columns.west[block]! - halfWidthDeg));
  const sinLat = Math.sin((Math.max(0, south - from.lat, from.lat - north) * RAD_PER_DEG) / 2);
  const sinLon = Math.sin((Math.max(0, offCentreDeg - halfWidthDeg) * RAD_PER_DEG) / 2);
  const cosLats =
    Math.cos(from.lat * RAD_PER_DEG) * Math.cos(Math.max(north, -south) * RAD_PER_DEG);
  const haversine = sinLat * sinLat + cosLats * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function blocksHolding(contents: Contents, word: string, wanted: Interpretation): number[] {
  const low = wanted.isWhole ? termOf(word, wanted.words) : word;
  const high = wanted.isWhole ? low : `${word}~`;
  const stateMask = wanted.states ? stateMaskOf(wanted.states) : -1;
  const { firstTerms, lastTerms, columns } = contents;
  const blocks: number[] = [];
  for (let block = 0; block < firstTerms.length; block++) {
    if (lastTerms[block]! < low || firstTerms[block]! > high) continue;
    if (columns.stateMask[block]! & stateMask) blocks.push(block);
  }
  return blocks;
}

/** The blocks of whichever handle has the fewest, most promising first. */
function* leadsFor(
  pack: Pack,
  wanted: Interpretation,
  matcher: Matcher,
  from: LatLon,
): Job<Lead[]> {
  let fewest: { letter: string; contents: Contents; blocks: number[] } | undefined;
  for (const word of matcher.handles) {
    const letter = word[0]!;
    const contents = yield* readContents(pack, letter);
    const blocks = blocksHolding(contents, word, wanted);
    if (!fewest || blocks.length < fewest.blocks.length) fewest = { letter, contents, blocks };
    if (blocks.length <= 1) break;
    yield;
  }
  const { letter, contents, blocks } = fewest!;
  return blocks
    .map((block) => {
      const leastFade = fadeAt(leastDistanceM(from, contents, block));
      const bestScore = contents.columns.topProminence[block]! - leastFade;
      return { letter, block, leastFade, bestScore };
    })
    .sort((a, b) => b.bestScore - a.bestScore);
}

function scoreToBeat({ found }: Search): number {
  return found.length < MAX_RESULTS ? -Infinity : found[MAX_RESULTS - 1]!.score;
}

function insert(found: Found[], one: Found): void {
  let low = 0;
  let high = found.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (found[middle]!.score >= one.score) low = middle + 1;
    else high = middle;
  }
  found.splice(low, 0, one);
  if (found.length > MAX_RESULTS) found.pop();
}

interface Pass {
  matcher: Matcher;
  states: string[] | null;
  /** What its group of interpretations takes off every score. */
  handicap: number;
}

/** Cheapest test first: most rows fail on prominence or on a plain text search. */
function scan(search: Search, block: Block, leastFade: number, pass: Pass): void {
  const { matcher, states, handicap } = pass;
  const { keys } = block;
  const { prominence, kind } = block.columns;
  let toBeat = scoreToBeat(search) + handicap;
  for (let row = 0; row < keys.length; row++) {
    if (prominence[row]! - leastFade <= toBeat) continue;
    const key = keys[row]!;
    if (!matcher.mayMatch(key) || (states && !states.includes(stateAt(block, row)))) continue;
    const position = positionAt(block, row);
    const distanceM = greatCircleM(search.from, position);
    const score = prominence[row]! - fadeAt(distanceM);
    if (score <= toBeat || !matcher.matches(key, prominence[row]!)) continue;
    const identity = `${key} ${kind[row]} ${Math.round(position.lat * 1e4)} ${Math.round(position.lon * 1e4)}`;
    if (search.seen.has(identity)) continue;
    search.seen.add(identity);
    insert(search.found, { score: score - handicap, distanceM, block, row });
    toBeat = scoreToBeat(search) + handicap;
  }
}

/**
 * The best 50 names for a query, as a scan of every name would give them. Blocks are read best
 * first, and only while one could still beat the fiftieth result.
 */
export function* searchNames(pack: Pack, query: string, from: LatLon): Job<Hit[]> {
  const search: Search = { from, found: [], seen: new Set() };
  let handicap = 0;
  for (const group of interpret(query)) {
    for (const wanted of group) {
      const pass = { matcher: matcherFor(wanted), states: wanted.states, handicap };
      for (const lead of yield* leadsFor(pack, wanted, pass.matcher, from)) {
        if (lead.bestScore - handicap <= scoreToBeat(search)) break;
        scan(search, yield* readBlock(pack, lead.letter, lead.block), lead.leastFade, pass);
        yield;
      }
    }
    if (search.found.length === MAX_RESULTS) break;
    handicap += GROUP_STEP;
  }
  return search.found.map(({ block, row, distanceM }) =>
    Object.assign(listingAt(block, row), { distanceM }),
  );
}
