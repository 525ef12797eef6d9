import { readFile } from 'node:fs/promises';

import { fromArrayBuffer } from 'geotiff';

/** Heights at evenly spaced posts, in rows from the north-west. */
export interface Raster {
  /** The first post. */
  north: number;
  west: number;
  latStepDeg: number;
  lonStepDeg: number;
  rows: number;
  columns: number;
  heightsM: ArrayLike<number>;
}

const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const MIN_HEIGHT_M = -500;
const MAX_HEIGHT_M = 9_000;
const NO_DATA = -32_768;

export async function readRaster(path: string): Promise<Raster> {
  try {
    return await parseRaster(new Uint8Array(await readFile(path)).buffer);
  } catch (error) {
    // The inflater throws plain strings.
    const cause = error instanceof Error ? error.message : String(error);
    throw new Error(`${path} is not a usable elevation GeoTIFF: ${cause}`);
  }
}

async function parseRaster(bytes: ArrayBuffer): Promise<Raster> {
  const image = await (await fromArrayBuffer(bytes)).getImage();
  const keys = image.getGeoKeys();
  if (keys?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL) {
    throw new Error('it is not in degrees of latitude and longitude');
  }
  if (image.getSamplesPerPixel() !== 1) throw new Error('it has more than one band');
  const [west = NaN, north = NaN] = image.getOrigin();
  const [lonStepDeg = NaN, southwardDeg = NaN] = image.getResolution();
  if (!(lonStepDeg > 0 && southwardDeg < 0 && Math.abs(north) <= 91 && Math.abs(west) <= 181)) {
    throw new Error('its grid does not run east and south from a place on Earth');
  }

  const noData = image.getGDALNoData();
  const values = await image.readRasters({ interleave: true });
  const heightsM = new Int16Array(values.length);
  for (let at = 0; at < values.length; at++) {
    const value = values[at]!;
    const isKnown = value !== noData && value >= MIN_HEIGHT_M;
    if (isKnown && value > MAX_HEIGHT_M) throw new Error(`it holds a height of ${value} m`);
    heightsM[at] = isKnown ? Math.round(value) : NO_DATA;
  }
  const toPost = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  return {
    north: north + toPost * southwardDeg,
    west: west + toPost * lonStepDeg,
    latStepDeg: -southwardDeg,
    lonStepDeg,
    rows: image.getHeight(),
    columns: image.getWidth(),
    heightsM,
  };
}

/** Where a raster's posts count as meeting a place, in steps. */
const SNAP = 0.01;

/** Bilinear between the posts that have data, out to the rim of the outer pixels; else NaN. */
export function rasterHeightM(raster: Raster, lat: number, lon: number): number {
  const { rows, columns, heightsM } = raster;
  let x = (lon - raster.west) / raster.lonStepDeg;
  let y = (raster.north - lat) / raster.latStepDeg;
  const rim = 0.5 + 5 * SNAP;
  if (x < -rim || y < -rim || x > columns - 1 + rim || y > rows - 1 + rim) return NaN;
  x = Math.max(0, Math.min(columns - 1, x));
  y = Math.max(0, Math.min(rows - 1, y));

  let sumM = 0;
  let weights = 0;
  for (let row = Math.floor(y + SNAP); row < y + 1 - SNAP; row++) {
    for (let column = Math.floor(x + SNAP); column < x + 1 - SNAP; column++) {
      const heightM = heightsM[row * columns + column]!;
      if (heightM === NO_DATA) continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      sumM += weight * heightM;
      weights += weight;
    }
  }
  return sumM / weights;
}
