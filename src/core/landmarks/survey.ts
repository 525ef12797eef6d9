import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';
import type { ActiveViewpoint, Observer } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';
import { isCovered } from '@core/pack/coverage';
import { expectCells, readCellTable, type CellTable } from '@core/pack/landmarkCells';
import type { Pack } from '@core/pack/reader';
import { traceSkyline } from '@core/terrain/skyline';
import type { Job } from '@core/work/job';

import { cellsInCircle, type NearCell } from './circle';
import { landmarksOfNearCell } from './nearby';
import { rankOf } from './rank';
import { byFallingRank, mergeRanked } from './ranked';
import { MAX_RADIUS_M, sightingOf, takeVantage, type Vantage } from './sighting';

export interface Survey {
  observer: Observer;
  /** Best rank first. */
  sightings: readonly Sighting[];
  skyline: Skyline | null;
  outsideCoverage: boolean;
  isComplete: boolean;
}

export interface SurveyRequest {
  viewpoint: ActiveViewpoint;
  radiusM: number;
  /** Told of the survey a few times as it grows: first labels, then the skyline, then more. */
  onProgress?: (survey: Survey) => void;
  /** A survey from close by, which stands in for whatever has not been redone yet. */
  earlier?: Survey;
}

/** Leaves room within a frame for one more piece to inflate, or for a garbage collection. */
export const SURVEY_SLICE_MS = 5;

/** The first round takes this many of the best cells, and all that come close. */
const FIRST_CELLS = 6;
/** On level ground little can be seen beyond this, so small places here win the labels. */
const CLOSE_BY_M = 4_000;
const ROUND_GROWTH = 5;
const STEP_LANDMARKS = 16;
const STEP_CARRIED = 2048;

/** Every landmark within the radius, as seen from the viewpoint. */
export function* surveyFrom(pack: Pack, request: SurveyRequest): Job<Survey> {
  const { viewpoint, radiusM, onProgress, earlier } = request;
  const table = yield* readCellTable(pack);
  const inCircle = cellsInCircle(table, viewpoint, radiusM);
  yield;
  const [firstRound = [], ...laterRounds] = planRounds(table, inCircle);
  yield;
  expectCells(
    pack,
    firstRound.concat(...laterRounds).map(({ cell }) => cell),
  );
  // The skyline must match the real one, so the terrain reaches far whatever the radius.
  const vantage = yield* takeVantage(pack, viewpoint, MAX_RADIUS_M);
  const { observer, relief } = vantage;
  const outsideCoverage = !(yield* isCovered(pack, viewpoint));
  const partial = { observer, outsideCoverage, isComplete: false };

  let sightings: readonly Sighting[] = [];
  function* sightRound(cells: NearCell[]): Job<void> {
    const lists: Sighting[][] = [];
    for (const near of cells) {
      const landmarks = yield* landmarksOfNearCell(pack, near, viewpoint, radiusM);
      lists.push(yield* sightAll(vantage, landmarks));
    }
    sightings = yield* mergeRanked([sightings, yield* mergeRanked(lists)]);
  }

  yield* sightRound(firstRound);
  onProgress?.({
    ...partial,
    sightings: earlier ? yield* overlay(sightings, earlier.sightings, radiusM) : sightings,
    skyline: earlier?.skyline ?? null,
  });
  yield;
  const skyline = yield* traceSkyline(relief, observer, MAX_RADIUS_M);
  for (const round of laterRounds) {
    // An earlier survey that got this far fills in better than these rounds would.
    if (!earlier?.skyline) onProgress?.({ ...partial, sightings, skyline });
    yield;
    yield* sightRound(round);
  }
  return { ...partial, sightings, skyline, isComplete: true };
}

/** The cells in rounds of growing size, the most promising first. */
function planRounds(table: CellTable, cells: NearCell[]): NearCell[][] {
  const ordered = cells
    .map((near) => ({ near, rank: bestRankIn(table, near) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ near }) => near);
  const isFirst = (near: NearCell, at: number): boolean =>
    at < FIRST_CELLS || near.nearestM <= CLOSE_BY_M;
  const rounds = [ordered.filter(isFirst)];
  const rest = ordered.filter((near, at) => !isFirst(near, at));
  while (rest.length > 0) rounds.push(rest.splice(0, FIRST_CELLS * ROUND_GROWTH ** rounds.length));
  return rounds;
}

function bestRankIn({ topProminence }: CellTable, { cell, nearestM }: NearCell): number {
  let best = -Infinity;
  for (let kind = 0; kind < LANDMARK_KINDS.length; kind++) {
    const prominence = topProminence[cell * LANDMARK_KINDS.length + kind]!;
    if (prominence >= 0)
      best = Math.max(best, rankOf(LANDMARK_KINDS[kind]!, prominence, nearestM, 0));
  }
  return best;
}

function* sightAll(vantage: Vantage, landmarks: readonly Landmark[]): Job<Sighting[]> {
  const sightings: Sighting[] = [];
  yield;
  for (let at = 0; at < landmarks.length; at++) {
    sightings.push(sightingOf(vantage, landmarks[at]!, vantage.relief));
    if (at % STEP_LANDMARKS === STEP_LANDMARKS - 1) yield;
  }
  return sightings.sort(byFallingRank);
}

/** The fresh sightings, and the stale ones of all other landmarks, so that none blinks. */
function* overlay(
  fresh: readonly Sighting[],
  stale: readonly Sighting[],
  radiusM: number,
): Job<readonly Sighting[]> {
  const redone = new Set(fresh.map(({ landmark }) => landmark.id));
  const kept: Sighting[] = [];
  for (let start = 0; start < stale.length; start += STEP_CARRIED) {
    stale.slice(start, start + STEP_CARRIED).forEach((sighting) => {
      if (sighting.distanceM <= radiusM && !redone.has(sighting.landmark.id)) kept.push(sighting);
    });
    yield;
  }
  return yield* mergeRanked([fresh, kept]);
}
