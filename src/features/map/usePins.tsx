import { useMemo } from 'react';

import { greatCircleM, trueBearingDeg } from '@core/geo/sphere';
import { thinLabels, type PixelRect } from '@core/map/labels';
import type { MapWindow } from '@core/map/mercator';
import type { Landmark } from '@core/models/landmark';
import { useFacing } from '@features/radar/useFacing';
import { spokenSighting } from '@lib/format';
import { useSettings } from '@state/settings';
import { openLandmarkSheet, useSheets } from '@state/sheets';
import { useViewpoint } from '@state/viewpoint';
import { useFontScale } from '@ui/textScale';

import type { MapPin } from './canvasProps';
import { LABEL_FOOT_PX, MapLabel, labelSize } from './MapLabel';
import { VIEWPOINT_MARK_PX, ViewpointMark } from './ViewpointMark';

/** The labels that fit, best first, and the viewpoint's mark over them. */
export function usePins(
  view: MapWindow | null,
  candidates: readonly Landmark[],
  obstacles: readonly PixelRect[],
): MapPin[] {
  const fontScale = useFontScale();
  const { units, maxLabels } = useSettings();
  const { restingDeg } = useFacing(view !== null);
  const selected = useSheets((sheets) => sheets.selected);
  const viewpoint = useViewpoint((state) => state.active);

  const labelled = useMemo(() => {
    if (!view) return [];
    const sizeOf = ({ name }: Landmark): ReturnType<typeof labelSize> => labelSize(name, fontScale);
    const rules = { sizeOf, footPx: LABEL_FOOT_PX, obstacles, viewpoint, maxLabels, selected };
    return thinLabels(candidates, view, rules);
  }, [view, candidates, obstacles, viewpoint, maxLabels, selected, fontScale]);

  const labels = labelled.map((landmark) => {
    const distanceM = greatCircleM(viewpoint, landmark);
    const bearingDeg = trueBearingDeg(viewpoint, landmark);
    const spoken = spokenSighting({ landmark, distanceM, bearingDeg }, units, restingDeg);
    const isSelected = landmark.id === selected?.id;
    return {
      id: landmark.id,
      place: landmark,
      footPx: LABEL_FOOT_PX,
      view: <MapLabel {...{ landmark, spoken, isSelected, fontScale }} />,
      onPress: () => openLandmarkSheet(landmark),
    };
  });
  const mark = { id: 'viewpoint', place: viewpoint, footPx: VIEWPOINT_MARK_PX / 2 };
  return view ? [...labels, { ...mark, view: <ViewpointMark /> }] : [];
}
