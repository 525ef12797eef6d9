import { create } from 'zustand';

import { sightOne } from '@core/landmarks/sighting';
import { createSurveyor, type Surveyor } from '@core/landmarks/surveyor';
import { LANDMARK_KINDS, type Landmark } from '@core/models/landmark';
import type { Observer } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';
import { runJob } from '@core/work/job';
import { forgetPack, loadPack } from '@data/pack';
import { failureReason } from '@lib/failureReason';

import { useSettings } from './settings';
import { useViewpoint } from './viewpoint';

interface SceneState {
  /** 'loading' has nothing to show yet; 'partial' has, and more is to come. */
  status: 'loading' | 'partial' | 'complete' | 'failed';
  /** Why the data could not be read. */
  failure: string | null;
  observer: Observer | null;
  /** Within the radius and of the chosen kinds, best rank first. */
  sightings: readonly Sighting[];
  skyline: Skyline | null;
  outsideCoverage: boolean;
}

const EMPTY: SceneState = {
  status: 'loading',
  failure: null,
  observer: null,
  sightings: [],
  skyline: null,
  outsideCoverage: false,
};

export const useScene = create<SceneState>(() => EMPTY);

let surveyor: Surveyor | null = null;
let ofAllKinds: readonly Sighting[] = [];

function ofChosenKinds(): readonly Sighting[] {
  const { kinds } = useSettings.getState();
  if (LANDMARK_KINDS.every((kind) => kinds.includes(kind))) return ofAllKinds;
  return ofAllKinds.filter(({ landmark }) => kinds.includes(landmark.kind));
}

function sceneSurveyor(): Surveyor {
  return createSurveyor({
    loadPack,
    onOutdated(isFarOff) {
      const { status } = useScene.getState();
      if (isFarOff) {
        ofAllKinds = [];
        useScene.setState(EMPTY);
      } else if (status === 'complete') useScene.setState({ status: 'partial' });
    },
    onSurvey({ sightings, isComplete, ...rest }) {
      ofAllKinds = sightings;
      // A refresh as GPS moves along leaves a complete scene complete.
      const status =
        isComplete || useScene.getState().status === 'complete' ? 'complete' : 'partial';
      useScene.setState({ ...rest, status, failure: null, sightings: ofChosenKinds() });
    },
    onFailure: (error) => useScene.setState({ status: 'failed', failure: failureReason(error) }),
  });
}

/** Keeps `useScene` in step with the viewpoint and the settings, until the result is called. */
export function startScene(): () => void {
  const own = sceneSurveyor();
  surveyor = own;
  const aim = (isJump: boolean): void =>
    own.aim(useViewpoint.getState().active, useSettings.getState().radiusKm * 1000, isJump);
  const stops = [
    useViewpoint.subscribe((now, before) => aim(now.jumps !== before.jumps)),
    useSettings.subscribe((now, before) => {
      if (now.kinds !== before.kinds) useScene.setState({ sightings: ofChosenKinds() });
      aim(false);
    }),
    own.stop,
  ];
  aim(true);
  return () => stops.forEach((stop) => stop());
}

export function retryScene(): void {
  forgetPack();
  useScene.setState(({ observer }) => ({
    status: observer ? 'partial' : 'loading',
    failure: null,
  }));
  surveyor?.retry();
}

/** One landmark from the active viewpoint, however far off. Rejects when the data can't be read. */
export async function sightLandmark(landmark: Landmark): Promise<Sighting> {
  return runJob(sightOne(await loadPack(), useViewpoint.getState().active, landmark));
}
