import { create } from 'zustand';

import { clamp } from '@core/geo/angles';
import {
  MAX_ALTITUDE_M,
  type ActiveViewpoint,
  type Observer,
  type Position,
} from '@core/models/position';
import { useScene } from '@state/scene';
import { useSettings } from '@state/settings';
import { useViewpoint } from '@state/viewpoint';

import { readForm, type Draft, type Form } from './draft';

/** Closer to the ground than this, a GPS altitude is someone standing on it. */
const AIRBORNE_M = 150;

/** Outside the sheet, so typed text outlasts a change of tab or a tap on a label. */
const useDraft = create<{ draft: Draft; base: Position | null }>(() => ({ draft: {}, base: null }));

/** A receiver's raw altitude may be junk, and suits no other place that is typed over it. */
function editable(active: ActiveViewpoint, observer: Observer | null): Position {
  if (active.mode === 'manual') return active;
  const { lat, lon } = active;
  return observer && observer.altitudeMslM - observer.groundElevationM > AIRBORNE_M
    ? { lat, lon, altitudeM: clamp(observer.altitudeMslM, 0, MAX_ALTITUDE_M), altitudeRef: 'msl' }
    : { lat, lon, altitudeM: 0, altitudeRef: 'agl' };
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
      const { isChanged } = readForm(shown, next, units);
      const { unit } = next;
      useDraft.setState(isChanged ? { draft: next, base: shown } : { draft: { unit }, base: null });
    },
  };
}
