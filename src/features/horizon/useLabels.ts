import { useEffect, useMemo, useRef, useState } from 'react';

import type { Sighting } from '@core/models/sighting';
import type { Skyline } from '@core/models/skyline';
import type { PlacedLabel } from '@core/view/labelShapes';
import { layOutLabels, type Layout } from '@core/view/layout';
import type { Lens } from '@core/view/projection';
import { startJob } from '@core/work/startJob';
import { useSettings } from '@state/settings';
import { useFontScale } from '@ui/textScale';

import { labelMetrics } from './labelMetrics';

/** The labels of a layout whose landmarks the viewer has since moved a little against. */
function idsAfterSmallMove(
  layout: Layout | null,
  sightings: readonly Sighting[],
): Set<string> | undefined {
  const before = layout?.labels[0]?.sighting;
  const after = before && sightings.find((s) => s.landmark.id === before.landmark.id);
  if (!after || after.distanceM === before.distanceM) return undefined;
  return new Set(layout.labels.map((label) => label.geometry.id));
}

/** Lays out labels in the background, and keeps the last ones until that is done. */
export function useLabels(
  sightings: readonly Sighting[],
  skyline: Skyline | null,
  lens: Lens,
  pinned: Sighting | null,
  canRoll = false,
): PlacedLabel[] {
  const units = useSettings((settings) => settings.units);
  const maxLabels = useSettings((settings) => settings.maxLabels);
  const fontScale = useFontScale();
  const [layout, setLayout] = useState<Layout | null>(null);
  const latest = useRef<{ layout: Layout | null; incumbents?: Set<string> }>({ layout: null });

  useEffect(() => {
    // One survey is published in several steps, and all of them follow the same move.
    const incumbents =
      idsAfterSmallMove(latest.current.layout, sightings) ??
      (sightings.length > 0 ? latest.current.incumbents : undefined);
    const metrics = labelMetrics(units, fontScale, lens.widthPx);
    const job = layOutLabels({ sightings, skyline, lens, metrics, maxLabels, canRoll, incumbents });
    return startJob(job, (done) => {
      latest.current = { layout: done, incumbents };
      setLayout(done);
    });
  }, [sightings, skyline, lens, units, maxLabels, canRoll, fontScale]);

  return useMemo(() => {
    if (!layout) return [];
    return pinned ? layout.withPinned(pinned) : layout.labels;
  }, [layout, pinned]);
}
