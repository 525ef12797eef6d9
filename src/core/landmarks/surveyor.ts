import { greatCircleM } from '@core/geo/sphere';
import type { ActiveViewpoint } from '@core/models/position';
import type { Pack } from '@core/pack/reader';
import { runJob } from '@core/work/job';

import { SURVEY_SLICE_MS, surveyFrom, type Survey } from './survey';

/** A fix wanders this much while the user stands still. */
const JITTER_M = { across: 20, up: 30 };
/** Within this, earlier sightings may stand in, and a survey may finish while GPS moves on. */
const CLOSE_M = 4_000;
/** A "go there" beyond this clears the scene. So does any single step beyond the second. */
const JUMP_M = 500;
const LEAP_M = 25_000;
/** Between the starts of surveys, so that a drag leaves time to draw. */
const PACE_MS = 200;

export interface SurveyorOptions {
  loadPack: () => Promise<Pack>;
  /** The last survey is out of date, and `isFarOff` if it must no longer be shown. */
  onOutdated: (isFarOff: boolean) => void;
  onSurvey: (survey: Survey) => void;
  onFailure: (error: Error) => void;
}

export interface Surveyor {
  /** Call on every change. `isJump` marks a "go there", as against a fix or a step of a drag. */
  aim(viewpoint: ActiveViewpoint, radiusM: number, isJump: boolean): void;
  retry(): void;
  stop(): void;
}

interface Target {
  viewpoint: ActiveViewpoint;
  radiusM: number;
}

interface Run extends Target {
  hasReported: boolean;
}

/** Keeps one survey running for the latest viewpoint, and decides when to drop it. */
export function createSurveyor(options: SurveyorOptions): Surveyor {
  let target: Target | null = null;
  /** Whether `target` still awaits a survey of its own. */
  let isDue = false;
  let running: Run | null = null;
  let pacing: ReturnType<typeof setTimeout> | null = null;
  /** With the viewpoint of the oldest sightings in it. */
  let shown: { survey: Survey; since: ActiveViewpoint } | null = null;

  function advance(): void {
    if (!target || !isDue || pacing) return;
    // First labels always get out, or a steady drag would show nothing new.
    if (running && (!running.hasReported || mayFinish(running, target))) return;
    isDue = false;
    pacing = setTimeout(() => {
      pacing = null;
      advance();
    }, PACE_MS);
    running = { ...target, hasReported: false };
    void carryOut(running);
  }

  async function carryOut(run: Run): Promise<void> {
    const { viewpoint, radiusM } = run;
    const earlier = shown && separationM(shown.since, viewpoint) <= CLOSE_M ? shown : null;
    const isDropped = (): boolean => running !== run;
    function report(survey: Survey): void {
      if (isDropped()) return;
      run.hasReported = true;
      shown = { survey, since: earlier && !survey.isComplete ? earlier.since : viewpoint };
      if (survey.isComplete) running = null;
      const isCurrent = !isDue || mayFinish(run, target!);
      options.onSurvey({ ...survey, isComplete: survey.isComplete && isCurrent });
      advance();
    }
    try {
      const request = { viewpoint, radiusM, earlier: earlier?.survey, onProgress: report };
      const job = surveyFrom(await options.loadPack(), request);
      const survey = await runJob(job, { isDropped, sliceMs: SURVEY_SLICE_MS });
      if (survey) report(survey);
    } catch (error) {
      if (isDropped()) return;
      running = null;
      if (shown && greatCircleM(shown.survey.observer, viewpoint) > CLOSE_M) {
        shown = null;
        options.onOutdated(true);
      }
      options.onFailure(error as Error);
      advance();
    }
  }

  function stop(): void {
    if (pacing) clearTimeout(pacing);
    pacing = null;
    running = null;
    isDue = false;
  }

  function request(isFarOff: boolean): void {
    isDue = true;
    options.onOutdated(isFarOff);
    advance();
  }

  return {
    aim(viewpoint, radiusM, isJump) {
      const last = target;
      const next = { viewpoint, radiusM };
      if (last?.radiusM === radiusM && isSamePlace(last.viewpoint, viewpoint)) return;
      target = next;
      if (!last || greatCircleM(last.viewpoint, viewpoint) > (isJump ? JUMP_M : LEAP_M)) {
        stop();
        shown = null;
        request(true);
      } else if (shown && mayFinish(last, next)) {
        // A scene that GPS moves along is refreshed without ever counting as unfinished.
        isDue = true;
        advance();
      } else request(false);
    },
    retry() {
      stop();
      request(shown === null);
    },
    stop,
  };
}

/** GPS never stops moving in flight, so a survey that gave way to each fix would never finish. */
function mayFinish(begun: Target, latest: Target): boolean {
  return (
    begun.radiusM === latest.radiusM &&
    begun.viewpoint.mode === 'gps' &&
    latest.viewpoint.mode === 'gps' &&
    separationM(begun.viewpoint, latest.viewpoint) <= CLOSE_M
  );
}

function isSamePlace(a: ActiveViewpoint, b: ActiveViewpoint): boolean {
  if (a.mode !== b.mode || a.altitudeRef !== b.altitudeRef) return false;
  if (a.mode === 'manual') return separationM(a, b) === 0;
  return (
    greatCircleM(a, b) <= JITTER_M.across && Math.abs(a.altitudeM - b.altitudeM) <= JITTER_M.up
  );
}

function separationM(a: ActiveViewpoint, b: ActiveViewpoint): number {
  const climbM = a.altitudeRef === b.altitudeRef ? Math.abs(a.altitudeM - b.altitudeM) : 0;
  return Math.max(greatCircleM(a, b), climbM);
}
