import { useEffect, useMemo, useState, type ReactElement } from 'react';

import type { FlightCamera } from '@core/flight/camera';
import { drawnSightings, drawnSkyline } from '@core/flight/drawnScene';
import type { RectPx } from '@core/view/labelFrame';
import { levelPose } from '@core/view/projection';
import { LabelLayer } from '@features/horizon/LabelLayer';
import { createPoseFeed } from '@features/horizon/poseFeed';
import { useLabels } from '@features/horizon/useLabels';
import { useFlightCamera } from '@state/flightCamera';
import { useScene } from '@state/scene';
import { useSheets } from '@state/sheets';

interface Props {
  /** The camera at rest. Labels follow its turns, and are laid out again after it moves. */
  station: FlightCamera;
  keepOut: readonly RectPx[];
}

export function TerrainLabels({ station, keepOut }: Props): ReactElement {
  const observer = useScene((scene) => scene.observer);
  const sightings = useScene((scene) => scene.sightings);
  const skyline = useScene((scene) => scene.skyline);
  const selectedId = useSheets((sheets) => sheets.selected?.id);
  const drawn = useMemo(
    () => (observer ? drawnSightings(sightings, observer, station) : []),
    [sightings, observer, station],
  );
  const outline = useMemo(
    () => skyline && observer && drawnSkyline(skyline, observer, station),
    [skyline, observer, station],
  );
  const selected = drawn.find(({ landmark }) => landmark.id === selectedId) ?? null;
  const labels = useLabels(drawn, outline, station, selected);

  const [feed] = useState(() => createPoseFeed());
  useEffect(() => {
    const show = ({ camera }: { camera: FlightCamera | null }): void =>
      feed.show(camera && levelPose(camera.headingDeg, camera.pitchDeg));
    show(useFlightCamera.getState());
    return useFlightCamera.subscribe(show);
  }, [feed]);

  return <LabelLayer labels={labels} feed={feed} lens={station} keepOut={keepOut} />;
}
