import { GLView } from 'expo-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';

import { useFlightCamera } from '@state/flightCamera';
import { useLandscape } from '@state/landscape';
import type { TerrainColors } from '@ui/theme';

import { createTerrainPainter, type TerrainPainter } from './terrainPainter';

interface Props {
  colors: TerrainColors;
  /** Browsers only. Android makes a new context by itself, and iOS keeps its own. */
  onContextLost: () => void;
}

/** The only way in to three and expo-gl, so that they load with this tab. It paints only on change. */
export default function TerrainCanvas({ colors, onContextLost }: Props): ReactElement {
  const [painter, setPainter] = useState<TerrainPainter | null>(null);
  // Resizing wipes the surface.
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  useEffect(() => painter?.dispose, [painter]);

  useEffect(() => {
    if (!painter) return;
    const paint = (): void => {
      const { camera } = useFlightCamera.getState();
      const { landscape } = useLandscape.getState();
      if (camera && landscape) painter.paint(camera, landscape, colors);
    };
    paint();
    // The camera is set afresh for each new landscape, so this covers both.
    return useFlightCamera.subscribe(paint);
  }, [painter, colors, layout]);

  return (
    <GLView
      style={StyleSheet.absoluteFill}
      onContextCreate={(gl) => setPainter(createTerrainPainter(gl))}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      {...{ onContextLost }}
    />
  );
}
