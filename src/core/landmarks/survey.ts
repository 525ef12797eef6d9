import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';
import type { ActiveViewpoint, Observer } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';
import { isCovered } from '@core/pack/coverage';
import { cellKey, readCellTable, type CellTable } from '@core/pack/landmarkCells';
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

/** Enough for the best 40 labels to be among them. */
const FIRST_ROUND = 1000;
const ROUND_GROWTH = 5;
const STEP_LANDMARKS = 16;
const STEP_CARRIED = 2048;

/** Every landmark within the radius, as seen from the viewpoint. */
export function* surveyFrom(pack: Pack, request: SurveyRequest): Job<Survey> {
  const { viewpoint, radiusM, onProgress, earlier } = request;
  const table = yield* readCellTable(pack);
  const cells = mostPromisingFirst(table, cellsInCircle(table, viewpoint, radiusM));
  yield;
  pack.prefetch(cells.map(({ cell }) => cellKey(cell)));
  // The skyline must match the real one, so the terrain reaches far whatever the radius.
  const vantage = yield* takeVantage(pack, viewpoint, MAX_RADIUS_M);
  const { observer, relief } = vantage;
  const outsideCoverage = !(yield* isCovered(pack, viewpoint));
  const partial = { observer, outsideCoverage, isComplete: false };

  let sightings: readonly Sighting[] = [];
  let next = 0;
  function* sightUpTo(count: number): Job<void> {
    const lists: Sighting[][] = [];
    for (let done = sightings.length; done < count && next < cells.length; next++) {
      const landmarks = yield* landmarksOfNearCell(pack, cells[next]!, viewpoint, radiusM);
      lists.push(yield* sightAll(vantage, landmarks));
      done += landmarks.length;
    }
    sightings = yield* mergeRanked([sightings, yield* mergeRanked(lists)]);
  }

  yield* sightUpTo(FIRST_ROUND);
  onProgress?.({
    ...partial,
    sightings: earlier ? yield* overlay(sightings, earlier.sightings, radiusM) : sightings,
    skyline: earlier?.skyline ?? null,
  });
  yield;
  const skyline = yield* traceSkyline(relief, observer, MAX_RADIUS_M);
  while (next < cells.length) {
    // An earlier survey that got this far fills in better than these rounds would.
    if (!earlier?.skyline) onProgress?.({ ...partial, sightings, skyline });
    yield;
    yield* sightUpTo(sightings.length * ROUND_GROWTH);
  }
  return { ...partial, sightings, skyline, isComplete: true };
}

/** By the best rank that each cell could hold. */
function mostPromisingFirst(table: CellTable, cells: NearCell[]): NearCell[] {
  const promiseOf = ({ cell, nearestM }: NearCell): number =>
    LANDMARK_KINDS.reduce((best, kind, index) => {
      const prominence = table.topProminence[cell * LANDMARK_KINDS.length + index]!;
      return prominence < 0 ? best : Math.max(best, rankOf(kind, prominence, nearestM, 0));
    }, -Infinity);
  return cells
    .map((near) => ({ near, promise: promiseOf(near) }))
    .sort((a, b) => b.promise - a.promise)
    .map(({ near }) => near);
}

function* sightAll(vantage: Vantage, landmarks: readonly Landmark[]): Job<Sighting[]> {
  const sightings: Sighting[] = [];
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
