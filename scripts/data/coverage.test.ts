import { isCovered } from '@core/pack/coverage';
import { runJob } from '@core/work/job';
import { packOf } from '@test/pack';

import { nationCoverage } from './coverage';

const pack = packOf([nationCoverage()]);
const covers = async (lat, lon) => runJob(isCovered(await pack, { lat, lon }));

test.each([
  ['Denver', 39.7392, -104.9903],
  ['the Brooks Range', 68.2, -156],
  ['Point Barrow', 71.387, -156.48],
  ['Attu', 52.9, 172.9],
  ['Amchitka Pass', 51.6, 180],
  ['Little Diomede', 65.758, -168.94],
  ['St. Matthew Island', 60.4, -172.7],
  ['Hyder', 55.917, -130.025],
  ['Point Roberts', 48.985, -123.07],
  ['Blaine', 48.994, -122.747],
  ['the Northwest Angle', 49.345, -95.07],
  ['Detroit', 42.3314, -83.0458],
  ['Niagara Falls, New York', 43.094, -79.057],
  ['Lubec', 44.86, -66.984],
  ['El Paso', 31.7587, -106.4869],
  ['Brownsville', 25.9017, -97.4975],
  ['San Ysidro', 32.555, -117.044],
  ['the Golden Gate', 37.8199, -122.4783],
  ['Lake Michigan', 43.5, -87.1],
  ['Lake Superior', 47.4, -87],
  ['Fort Jefferson', 24.6285, -82.8732],
  ['Mauna Kea', 19.82, -155.47],
  ['French Frigate Shoals', 23.87, -166.28],
  ['Kure Atoll', 28.39, -178.29],
  ['St. John', 18.33, -64.73],
  ['Guam', 13.44, 144.79],
  ['Pagan', 18.13, 145.79],
  ['Pago Pago', -14.28, -170.7],
  ['Swains Island', -11.055, -171.08],
])('%s is covered', async (_, lat, lon) => {
  expect(await covers(lat, lon)).toBe(true);
});

test.each([
  ['Vancouver', 49.2827, -123.1207],
  ['Victoria', 48.4284, -123.3656],
  ['Abbotsford', 49.05, -122.3],
  ['Toronto', 43.6532, -79.3832],
  ['Whitehorse', 60.72, -135.05],
  ['Tijuana', 32.5149, -117.0382],
  ['Ciudad Juárez', 31.69, -106.42],
  ['Bimini', 25.73, -79.28],
  ['Road Town', 18.43, -64.62],
  ['Apia', -13.83, -171.76],
  ['Uelen', 66.16, -169.81],
  ['Paris', 48.8566, 2.3522],
  ['the mid-Pacific', 30, -140],
  ['the Gulf, far from land', 26, -90],
  ['the North Pole', 90, 0],
  ['the South Pole', -90, 0],
])('%s is not', async (_, lat, lon) => {
  expect(await covers(lat, lon)).toBe(false);
});
