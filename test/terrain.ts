import type { LatLon } from '@core/models/position';
import { terrainEntry } from '@core/pack/terrainCells';
import type { PackEntry } from '@core/pack/writer';
import { wrap180 } from '@core/geo/angles';

interface Extent {
  /** Whole cells are made out to this many degrees from the centre. */
  reachDeg?: number;
  /** A multiple of 24. */
  postsPerDeg?: number;
}

/** Pack entries for terrain around a place, from a height function. */
export function testTerrain(
  centre: LatLon,
  heightAtM: (lat: number, lon: number) => number,
  { reachDeg = 1, postsPerDeg = 120 }: Extent = {},
): PackEntry[] {
  const side = postsPerDeg + 1;
  const entries = [];
  for (let south = Math.floor(centre.lat - reachDeg); south < centre.lat + reachDeg; south++) {
    for (let west = Math.floor(centre.lon - reachDeg); west < centre.lon + reachDeg; west++) {
      const postsM = Int16Array.from({ length: side * side }, (_, at) => {
        const lat = south + Math.floor(at / side) / postsPerDeg;
        return Math.round(heightAtM(lat, wrap180(west + (at % side) / postsPerDeg)));
      });
      entries.push(terrainEntry({ south, west: wrap180(west), postsPerDeg, postsM }));
    }
  }
  return entries;
}
