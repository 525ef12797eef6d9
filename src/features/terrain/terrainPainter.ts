import type { ExpoWebGLRenderingContext } from 'expo-gl';
import Renderer from 'expo-three/build/Renderer';
import { PixelRatio } from 'react-native';
import * as THREE from 'three';

import { HEIGHT_STRETCH, landEdgeDeg, type FlightCamera } from '@core/flight/camera';
import { CLEARANCE_M } from '@core/flight/clearance';
import { RAD_PER_DEG, clamp } from '@core/geo/angles';
import { CURVE_RAD_PER_M } from '@core/geo/elevationAngle';
import { EARTH_RADIUS_M } from '@core/geo/sphere';
import { MESH_REACH, groundInM, type Landscape } from '@core/mesh/landscape';
import type { TerrainMesh } from '@core/mesh/terrainMesh';
import { worldVector } from '@core/view/projection';
import type { TerrainColors } from '@ui/theme';

import { LAND_SHADERS, SKY_SHADERS } from './shaders';
import { threeCameraFor } from './threeCamera';

export interface TerrainPainter {
  paint(camera: FlightCamera, landscape: Landscape, colors: TerrainColors): void;
  dispose(): void;
}

const GRAIN_SIZE = 128;
const GRAIN_REPEATS_PER_DEG = 2;

function grainTexture(): THREE.DataTexture {
  const noise = new Uint8Array(GRAIN_SIZE * GRAIN_SIZE * 4);
  THREE.MathUtils.seededRandom(1);
  for (let i = 0; i < noise.length; i++) noise[i] = THREE.MathUtils.seededRandom() * 256;
  return Object.assign(new THREE.DataTexture(noise, GRAIN_SIZE, GRAIN_SIZE), {
    wrapS: THREE.RepeatWrapping,
    wrapT: THREE.RepeatWrapping,
    magFilter: THREE.LinearFilter,
    minFilter: THREE.LinearMipmapLinearFilter,
    generateMipmaps: true,
    needsUpdate: true,
  });
}

/** The grain is tied to latitude and longitude, so that it holds still from one mesh to the next. */
function grainPlacement({ centre: { lat, lon } }: TerrainMesh): number[] {
  const perNorthM = GRAIN_REPEATS_PER_DEG / (EARTH_RADIUS_M * RAD_PER_DEG);
  const start = [lon, lat].map((deg) => (deg * GRAIN_REPEATS_PER_DEG) % 1);
  return [...start, perNorthM / Math.max(0.1, Math.cos(lat * RAD_PER_DEG)), perNorthM];
}

/** Roughly where snow lies for most of the year: 4,700 m in Hawaii, 3,800 m in Colorado, 2,400 m at Rainier. */
function snowLineM(lat: number): number {
  const latDeg = Math.abs(lat);
  return (
    4800 -
    55 * clamp(latDeg - 22, 0, 18) -
    200 * clamp(latDeg - 40, 0, 7) -
    45 * clamp(latDeg - 47, 0, 20)
  );
}

function geometryOf({ positionsM, slopes, triangles }: TerrainMesh): THREE.BufferGeometry {
  const geometry = new THREE.BufferGeometry()
    .setAttribute('position', new THREE.BufferAttribute(positionsM, 3))
    .setAttribute('slope', new THREE.BufferAttribute(slopes, 2))
    .setIndex(new THREE.BufferAttribute(triangles, 1));
  // Left unset, three walks every vertex to find one.
  geometry.boundingSphere = new THREE.Sphere();
  return geometry;
}

export function createTerrainPainter(gl: ExpoWebGLRenderingContext): TerrainPainter {
  const renderer = new Renderer({ gl, pixelRatio: PixelRatio.get() });
  const grain = grainTexture();
  const uniforms: Record<string, THREE.IUniform> = {};
  const sky = new THREE.Mesh(
    new THREE.PlaneGeometry(2, 2),
    new THREE.ShaderMaterial({ ...SKY_SHADERS, uniforms, depthTest: false }),
  );
  const land = new THREE.Mesh(
    new THREE.BufferGeometry(),
    new THREE.ShaderMaterial({ ...LAND_SHADERS, uniforms }),
  );
  sky.frustumCulled = land.frustumCulled = false;
  sky.renderOrder = -1;
  const scene = new THREE.Scene().add(sky, land);
  let uploaded: TerrainMesh | null = null;

  function setUniforms(values: Record<string, unknown>): void {
    for (const [name, value] of Object.entries(values))
      (uniforms[name] ??= { value }).value = value;
  }

  return {
    paint(camera, landscape, colors) {
      const { mesh, radiusM } = landscape;
      if (uploaded !== mesh) {
        land.geometry.dispose();
        land.geometry = geometryOf(mesh);
        uploaded = mesh;
      }
      const aboveGroundM = camera.eyeMslM - (groundInM(landscape, camera) ?? 0);
      // Android's depth buffer has 16 bits, so the near plane keeps as far out as it safely can.
      const nearM = Math.max(CLEARANCE_M / 3, aboveGroundM / 8);
      const { three, eyeM, planeHeadingDeg } = threeCameraFor(camera, mesh.centre, nearM);
      for (const [name, hex] of Object.entries(colors)) {
        setUniforms({ [name]: new THREE.Color().setStyle(hex, THREE.LinearSRGBColorSpace) });
      }
      setUniforms({
        eyeM,
        grain,
        grainPlacement: grainPlacement(mesh),
        curvePerM: CURVE_RAD_PER_M,
        stretch: HEIGHT_STRETCH,
        // Light from the viewer's left models the slopes whichever way the view faces.
        towardsSun: worldVector(planeHeadingDeg - 105, 34),
        snowLineM: snowLineM(camera.lat),
        hazePerM: 1 / (150_000 + 10 * aboveGroundM),
        fadeM: [radiusM * 0.92, radiusM * (MESH_REACH - 0.04)],
        sinLandEdge: Math.sin(landEdgeDeg(aboveGroundM, Infinity) * RAD_PER_DEG),
      });
      // On phones `drawingBufferWidth` keeps its first value when the view is resized.
      renderer.setPixelRatio(PixelRatio.get());
      renderer.setSize(camera.widthPx, camera.heightPx, false);
      renderer.render(scene, three);
      gl.endFrameEXP();
    },
    dispose() {
      for (const part of [sky.geometry, sky.material, land.geometry, land.material, grain]) {
        part.dispose();
      }
      renderer.dispose();
    },
  };
}
