import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { useFlightCamera } from '@state/flightCamera';
import { useLandscape } from '@state/landscape';
import type { TerrainColors } from '@ui/theme';

import { createTerrainPainter, type TerrainPainter } from './terrainPainter';

interface Props {
  colors: TerrainColors;
  /** Browsers only. Android makes a new context by itself, and iOS keeps its own. */
  onContextLost: () => void;
}

function Surface({ colors, onContextLost }: Props): ReactElement {
  const [painter, setPainter] = useState<TerrainPainter | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  // Resizing wipes the surface.
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  useEffect(() => painter?.dispose, [painter]);

  useEffect(() => {
    if (!painter) return;
    const paint = (): void => {
      const { camera } = useFlightCamera.getState();
      const { landscape } = useLandscape.getState();
      try {
        if (camera && landscape) painter.paint(camera, landscape, colors);
      } catch (error) {
        setFailure(error);
      }
    };
    paint();
    // The camera is set afresh for each new landscape, so this covers both.
    return useFlightCamera.subscribe(paint);
  }, [painter, colors, layout]);

  function start(gl: ExpoWebGLRenderingContext): void {
    try {
      setPainter(createTerrainPainter(gl));
    } catch (error) {
      setFailure(error);
    }
  }

  // Thrown here, it reaches the error boundary. Thrown from an event, it would close a phone's app.
  if (failure) throw failure;
  return (
    <GLView
      style={StyleSheet.absoluteFill}
      onContextCreate={start}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      {...{ onContextLost }}
    />
  );
}

/** Phones resize a surface some time after layout, with no event, so each size gets a new one. */
function SurfaceForEachSize(props: Props): ReactElement {
  const [size, setSize] = useState<string | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => setSize(`${layout.width} ${layout.height}`)}
    >
      {size !== null && <Surface key={size} {...props} />}
    </View>
  );
}

/** The only way in to three and expo-gl, so that they load with this tab. It paints only on change. */
export default Platform.OS === 'web' ? Surface : SurfaceForEachSize;
