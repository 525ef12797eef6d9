import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { ESTES_PARK, expect, test } from './support';
import { button, viewpointBar } from './support/controls';
import { label } from './support/horizon';

/** From the routes, so that a new screen fails the walk until it is visited. */
const SCREENS = readdirSync('app', { recursive: true })
  .flatMap((path) => basename(path).match(/^(?!index)\w+(?=\.tsx$)/) ?? [])
  .filter((name) => name !== '_layout')
  .sort();

test('no screen or sheet calls another origin', async ({
  page,
  context,
  baseURL,
  compass,
  camera,
  gps,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));
  const visited = new Set();
  const linger = async (sign) => {
    await expect(sign.first()).toBeVisible();
    visited.add(new URL(page.url()).pathname.slice(1));
  };
  const tab = (name) => page.getByRole('tab', { name }).click();
  const landmarks = page.getByRole('button', { name: /, bearing \d+ degrees/ });

  await camera.allow();
  await gps.fix(ESTES_PARK);
  await compass.install(ESTES_PARK, 212);
  await page.goto('/');
  await label(page, 'Longs Peak').press('Enter');
  await button(page, 'Save').click();
  await linger(button(page, 'Saved'));
  await button(page, 'Show on map').click();
  await linger(button(page, 'Nearby'));
  await viewpointBar(page).click();
  await linger(button(page, 'Save viewpoint'));
  await page.keyboard.press('Escape');
  for (const name of ['Radar', 'Terrain']) {
    await tab(name);
    await linger(landmarks);
  }
  await tab('Saved');
  await linger(page.getByRole('button', { name: /Longs Peak/ }));

  for (const screen of ['map', 'look', 'nearby']) {
    await page.goto(`/${screen}`, { waitUntil: 'networkidle' });
    await linger(landmarks);
  }
  await page.goto('/search');
  await page.locator('input').fill('Pikes Peak');
  await page.keyboard.press('Enter');
  await linger(landmarks);
  await page.goto('/settings');
  await button(page, 'New area').click();
  await linger(page.getByRole('button', { name: /^Download/ }));
  await page.goto('/nowhere', { waitUntil: 'networkidle' });

  expect([...visited].sort()).toEqual(SCREENS);
  expect([...origins]).toEqual([baseURL]);
});
