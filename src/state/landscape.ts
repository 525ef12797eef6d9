import { create } from 'zustand';

import { greatCircleM } from '@core/geo/sphere';
import { loadLandscape, suitsView, type Landscape } from '@core/mesh/landscape';
import type { LatLon } from '@core/models/position';
import { runJob } from '@core/work/job';
import { loadPack } from '@data/pack';
import { failureReason } from '@lib/failureReason';

interface Wish {
  place: LatLon;
  aboveGroundM: number;
  radiusM: number;
}

interface LandscapeState {
  landscape: Landscape | null;
  /** Why the last load failed. Nothing more is loaded until a retry or a wish for elsewhere. */
  failure: string | null;
}

export const useLandscape = create<LandscapeState>(() => ({ landscape: null, failure: null }));

let wish: Wish | null = null;
let isLoading = false;

function isMet({ place, aboveGroundM, radiusM }: Wish): boolean {
  const { landscape } = useLandscape.getState();
  return landscape !== null && suitsView(landscape, place, aboveGroundM, radiusM);
}

async function loadUntilMet(): Promise<void> {
  if (isLoading) return;
  isLoading = true;
  try {
    while (wish && !isMet(wish)) {
      const { place, radiusM } = wish;
      // A load that is merely overtaken runs on, or a steady flight would never finish one.
      const isDropped = (): boolean =>
        wish?.radiusM !== radiusM || greatCircleM(wish.place, place) > radiusM;
      const landscape = await runJob(loadLandscape(await loadPack(), place, radiusM), {
        isDropped,
      });
      if (landscape) useLandscape.setState({ landscape, failure: null });
    }
  } catch (error) {
    useLandscape.setState({ failure: failureReason(error as Error) });
  } finally {
    isLoading = false;
  }
}

/** Keeps terrain loaded around where the camera is going; null stops the loading. */
export function wishLandscape(next: Wish | null): void {
  const isRepeat = next?.place === wish?.place && next?.radiusM === wish?.radiusM;
  wish = next;
  if (!isRepeat || !useLandscape.getState().failure) retryLandscape();
}

export function retryLandscape(): void {
  if (useLandscape.getState().failure) useLandscape.setState({ failure: null });
  void loadUntilMet();
}
