import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';
import { useSighting } from '@features/landmark/useSighting';
import { useScene } from '@state/scene';
import { useSettings } from '@state/settings';
import { useSheets } from '@state/sheets';
import { useViewpoint } from '@state/viewpoint';

interface ShownScene {
  sightings: readonly Sighting[];
  skyline: Skyline | null;
  selected: Sighting | null;
}

/** The scene to draw. Held, it stays as it was while the viewer travels on, to match the picture. */
export function useShownScene(isHeld: boolean): ShownScene {
  const live = useScene(useShallow(({ sightings, skyline }) => ({ sightings, skyline })));
  const kinds = useSettings((settings) => settings.kinds);
  const jumps = useViewpoint((viewpoint) => viewpoint.jumps);
  const isSurveyed = useScene(({ status }) => status === 'complete');
  const selected = useSighting(useSheets((sheets) => sheets.selected));

  // What the user asks for while holding still applies.
  const [held, setHeld] = useState<(typeof live & { kinds: unknown; jumps: number }) | null>(null);
  if (held && (!isHeld || held.kinds !== kinds || held.jumps !== jumps)) setHeld(null);
  if (!held && isHeld && isSurveyed) setHeld({ ...live, kinds, jumps });

  const { sightings, skyline } = held ?? live;
  const asHeld = held && sightings.find(({ landmark }) => landmark.id === selected?.landmark.id);
  return { sightings, skyline, selected: asHeld ?? selected };
}
