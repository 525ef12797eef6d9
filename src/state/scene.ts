import { create } from 'zustand';

import type { Observer } from '@core/models/position';
import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';

interface SceneState {
  status: 'loading' | 'partial' | 'complete' | 'failed';
  /** Why the data could not be read. */
  failure: string | null;
  observer: Observer | null;
  /** Within the radius and of the chosen kinds, best rank first. */
  sightings: readonly Sighting[];
  skyline: Skyline | null;
  outsideCoverage: boolean;
}

export const useScene = create<SceneState>(() => ({
  status: 'loading',
  failure: null,
  observer: null,
  sightings: [],
  skyline: null,
  outsideCoverage: false,
}));
