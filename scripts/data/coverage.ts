import { readFileSync } from 'node:fs';

import type { Feature, MultiLineString, MultiPolygon } from 'geojson';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { greatCircleM } from '@core/geo/sphere';
import type { LatLon } from '@core/models/position';
import { MAX_REACH_M, coverageEntry } from '@core/pack/coverage';
import type { PackEntry } from '@core/pack/writer';

/** ISO 3166 numbers of the United States and its territories. */
const US_CODES = ['840', '016', '316', '580', '581', '630', '850'];
const FOREIGN_STEP_DEG = 0.01;
/** Both outlines are simplified by about this much. */
const OUTLINE_ERROR_M = 1_000;
/** Too small for the Census outline. */
const ISLETS: Record<string, LatLon> = {
  Nihoa: { lat: 23.06, lon: -161.92 },
  Necker: { lat: 23.58, lon: -164.7 },
  'French Frigate Shoals': { lat: 23.77, lon: -166.2 },
  'Gardner Pinnacles': { lat: 25, lon: -168 },
  Laysan: { lat: 25.77, lon: -171.73 },
  Lisianski: { lat: 26.06, lon: -173.97 },
  'Pearl and Hermes': { lat: 27.85, lon: -175.85 },
  Midway: { lat: 28.21, lon: -177.37 },
  Kure: { lat: 28.42, lon: -178.33 },
  Swains: { lat: -11.06, lon: -171.08 },
  Rose: { lat: -14.55, lon: -168.15 },
  'Farallon de Pajaros': { lat: 20.54, lon: 144.89 },
};

function readAtlas(file: string, object: string): [Topology, GeometryCollection] {
  const atlas = JSON.parse(readFileSync(require.resolve(file), 'utf8')) as Topology;
  return [atlas, atlas.objects[object] as GeometryCollection];
}

function toPlaces(line: number[][]): LatLon[] {
  return line.map(([lon, lat]) => ({ lat: lat!, lon: lon! }));
}

function nationRings(): LatLon[][] {
  const [nation] = feature(...readAtlas('us-atlas/nation-10m.json', 'nation')).features;
  return (nation as Feature<MultiPolygon>).geometry.coordinates.flat().map(toPlaces);
}

/** Closely spaced points along other countries' coasts and borders, wherever those come near. */
function foreignPoints(near: LatLon[]): LatLon[] {
  const squareOf = (lat: number, lon: number): number =>
    Math.floor(lat / 3) * 120 + Math.floor(((lon + 360) % 360) / 3);
  const squares = new Set<number>();
  for (const { lat, lon } of near) {
    for (const north of [-3, 0, 3]) {
      for (const east of [-3, 0, 3]) squares.add(squareOf(lat + north, lon + east));
    }
  }
  const [atlas, countries] = readAtlas('world-atlas/countries-10m.json', 'countries');
  const geometries = countries.geometries.filter(({ id }) => !US_CODES.includes(String(id)));
  const lines: MultiLineString = mesh(atlas, { ...countries, geometries });
  return lines.coordinates.map(toPlaces).flatMap((line) =>
    line.flatMap((from, at) => {
      const to = line[at + 1];
      if (!to || !squares.has(squareOf(from.lat, from.lon))) return [];
      const [northDeg, eastDeg] = [to.lat - from.lat, to.lon - from.lon];
      if (Math.abs(eastDeg) > 180) return [];
      const steps = Math.ceil(Math.hypot(northDeg, eastDeg) / FOREIGN_STEP_DEG);
      return Array.from({ length: steps }, (_, step) => ({
        lat: from.lat + (northDeg * step) / steps,
        lon: from.lon + (eastDeg * step) / steps,
      }));
    }),
  );
}

/** The Census outline, each point reaching out to sea until it would touch another country. */
export function nationCoverage(): PackEntry {
  const rings = [...nationRings(), ...Object.values(ISLETS).map((islet) => [islet, islet])];
  const foreign = foreignPoints(rings.flat());
  const index = new KDBush(foreign.length);
  for (const { lat, lon } of foreign) index.add(lon, lat);
  index.finish();

  function reachFromM(point: LatLon): number {
    const [nearest] = around(index, point.lon, point.lat, 1, MAX_REACH_M / 1000);
    if (nearest === undefined) return MAX_REACH_M;
    return greatCircleM(point, foreign[nearest]!) - OUTLINE_ERROR_M;
  }
  return coverageEntry(rings.map((ring) => ring.map((at) => ({ ...at, reachM: reachFromM(at) }))));
}
