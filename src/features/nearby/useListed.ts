import { useMemo } from 'react';
import { create } from 'zustand';

import type { Sighting } from '@core/models/sighting';
import { useScene } from '@state/scene';

/** One choice for Radar and Nearby, so that the list always matches the disc. */
export const useShowsHidden = create<boolean>(() => false);

interface Listed {
  /** Best rank first. */
  sightings: readonly Sighting[];
  hiddenCount: number;
  isLoading: boolean;
  /** Nothing to list, and nothing more to come. */
  isEmpty: boolean;
}

export function useListed(): Listed {
  const all = useScene((scene) => scene.sightings);
  const status = useScene((scene) => scene.status);
  const showsHidden = useShowsHidden();
  const visible = useMemo(() => all.filter((sighting) => sighting.visible), [all]);
  const sightings = showsHidden ? all : visible;
  return {
    sightings,
    hiddenCount: all.length - visible.length,
    isLoading: status === 'loading' || status === 'partial',
    isEmpty: status === 'complete' && sightings.length === 0,
  };
}
