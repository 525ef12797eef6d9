import { create } from 'zustand';

import type { ActiveViewpoint, LatLon, Observer, Position } from '@core/models/position';
import { useScene } from '@state/scene';
import { useSettings } from '@state/settings';
import { useViewpoint } from '@state/viewpoint';

import { readForm, type Draft, type Form } from './draft';

/** Closer to the ground than this, a GPS altitude is someone standing on it. */
const AIRBORNE_M = 150;

/** Outside the sheet, so typed text outlasts a change of tab or a tap on a label. */
const useDraft = create<{ draft: Draft; base: Position | null }>(() => ({ draft: {}, base: null }));

function onGround({ lat, lon }: LatLon): Position {
  return { lat, lon, altitudeM: 0, altitudeRef: 'agl' };
}

/** A receiver's altitude may be junk, so the form shows the one that the scene has settled on. */
function editable(active: ActiveViewpoint, observer: Observer | null): Position {
  if (active.mode === 'manual') return active;
  if (!observer || active.altitudeRef === 'agl' || observer.altitudeMslM < 0) {
    return onGround(active);
  }
  return { ...active, altitudeM: observer.altitudeMslM };
}

export function clearDraft(): void {
  useDraft.setState({ draft: {}, base: null });
}

/** The form follows the viewpoint until the first edit, and then holds still. */
export function useSheetForm(): { form: Form; change: (change: Draft) => void } {
  const { draft, base } = useDraft();
  const active = useViewpoint((state) => state.active);
  const observer = useScene((scene) => scene.observer);
  const units = useSettings((settings) => settings.units);
  const shown = base ?? editable(active, observer);
  return {
    form: readForm(shown, draft, units),
    change(change) {
      const next = { ...draft, ...change };
      // A height measured on this ground would float over, or lie under, another place.
      const isLeavingGround =
        base === null &&
        active.mode === 'gps' &&
        ('lat' in change || 'lon' in change) &&
        (!observer || observer.altitudeMslM - observer.groundElevationM < AIRBORNE_M);
      const held = isLeavingGround ? onGround(shown) : shown;
      useDraft.setState(
        readForm(held, next, units).isChanged
          ? { draft: next, base: held }
          : { draft: { unit: next.unit }, base: null },
      );
    },
  };
}
