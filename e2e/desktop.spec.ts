import { once } from 'node:events';
import { cpSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import sirv from 'sirv';

import { writeServiceWorker } from '../scripts/web/offlineEdition';
import { DENVER, TEST_SITE, expect, linkTo, test as base } from './support';
import { downloadArea, expectTilesDrawn, mapLabels, standInTiles } from './support/map';

const STORED = 'The app and its data are stored';
const SLOWLY = { timeout: 90_000 };

const test = base.extend({
  /** A static host with no rewrite rules and no 404 page. */
  // eslint-disable-next-line no-empty-pattern
  host: async ({}, provide) => {
    const host = { folder: TEST_SITE.folder, paths: [], intercept: () => false };
    const server = createServer((request, response) => {
      host.paths.push(request.url);
      if (!host.intercept(request, response)) sirv(host.folder, { dev: true })(request, response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    host.url = `http://127.0.0.1:${server.address().port}`;
    host.stop = () => server.close().closeAllConnections();
    await provide(host);
    host.stop();
  },
  /** Starts a browser whose profile outlives it. */
  startBrowser: async ({ playwright, launchOptions }, provide, testInfo) => {
    const profile = testInfo.outputPath('profile');
    let context;
    await provide(async (options) => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(profile, {
        ...launchOptions,
        ...options,
      });
      return context.pages()[0];
    });
    await context?.close();
    rmSync(profile, { recursive: true });
  },
});
test.use({ serviceWorkers: 'allow' });
test.slow();

/** A copy of the site in which the pack's files and the app have new hashes, as after a rebuild. */
async function nextRelease(folder) {
  cpSync(TEST_SITE.folder, folder, { recursive: true });
  const rehash = (text) =>
    text.replace(/(\.|entry-)[0-9a-f]{32}(\.bin|\.js)/g, `$1${'f'.repeat(32)}$2`);
  for (const path of readdirSync(folder, { recursive: true })) {
    const file = join(folder, path);
    if (/\.(js|html)$/.test(path)) writeFileSync(file, rehash(readFileSync(file, 'utf8')));
    renameSync(file, join(folder, rehash(path)));
  }
  await writeServiceWorker(folder);
  return folder;
}

test('a plain static host serves every deep link', async ({ page, host }) => {
  for (const route of ['horizon', 'terrain', 'radar', 'nearby', 'search', 'saved', 'settings']) {
    expect((await page.request.get(`${host.url}/${route}`)).status(), route).toBe(200);
  }
  // Many hosts redirect a folder to its name with a slash.
  await page.goto(`${host.url}/map/?lat=47.6062&lon=-122.3321`);
  await expect(page.getByRole('button', { name: /^Seattle, city/ })).toBeVisible();
  await expect(page).toHaveTitle('Landmark Identifier');
});

test('first labels wait for only a few of the pack’s files', async ({ page, host }) => {
  host.intercept = ({ url }) => url === '/sw.js';
  await page.goto(host.url + linkTo('map', DENVER));
  await expect(mapLabels(page).first()).toBeVisible();
  const packFiles = readdirSync('assets/pack').length;
  expect(new Set(host.paths.filter((path) => path.endsWith('.bin'))).size).toBeLessThan(
    packFiles / 4,
  );
});

test('it installs, and restarts with the network off, downloaded area and all', async ({
  host,
  startBrowser,
}) => {
  const online = await startBrowser();
  await standInTiles(online.context());
  await online.goto(host.url + linkTo('settings', DENVER));
  await expect(await downloadArea(online, 'Denver')).toContainText('Ready');
  await expect(online.getByText(STORED)).toBeVisible(SLOWLY);
  const devtools = await online.context().newCDPSession(online);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  host.stop();
  const page = await startBrowser({ offline: true });
  await page.goto(host.url + linkTo('map', DENVER));
  await expectTilesDrawn(page);
  for (const [name, lat, lon] of [
    ['Anchorage', 61.2181, -149.9003],
    ['Honolulu', 21.3069, -157.8583],
    ['Miami', 25.7743, -80.1937],
  ]) {
    await page.goto(host.url + linkTo('map', { lat, lon }));
    await expect(page.getByRole('button', { name: new RegExp(`^${name}, city`) })).toBeVisible();
  }
  await page.goto(`${host.url}/settings`);
  await expect(page.getByText(STORED)).toBeVisible();
});

test('a wrong file from the host is not stored, and a retry finishes', async ({ page, host }) => {
  host.intercept = ({ url }, response) => url.includes('/manifest.json') && response.end('{}');
  await page.goto(`${host.url}/settings`);
  await expect(page.getByText('The app is not stored')).toBeVisible(SLOWLY);
  host.intercept = () => false;
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText(STORED)).toBeVisible(SLOWLY);
});

test('an update never mixes two packs', async ({ page, context, host }, testInfo) => {
  await page.goto(`${host.url}/settings`);
  await expect(page.getByText(STORED)).toBeVisible(SLOWLY);
  host.folder = await nextRelease(testInfo.outputPath('next'));
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect(page.getByText('An update is stored')).toBeVisible(SLOWLY);

  const other = await context.newPage();
  const editionsRead = () =>
    other.evaluate(() => {
      const files = performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.bin'));
      return [...new Set(files.map(({ name }) => (name.includes('ffffffff') ? 'new' : 'old')))];
    });
  await other.goto(host.url + linkTo('map', { lat: 44.27, lon: -71.3 }));
  await expect(mapLabels(other).first()).toBeVisible();
  expect(await editionsRead()).toEqual(['old']);

  await Promise.all([
    other.waitForEvent('load'),
    page.getByRole('button', { name: 'Restart' }).click(),
  ]);
  await expect(mapLabels(other).first()).toBeVisible();
  expect(await editionsRead()).toEqual(['new']);
  await expect(page.getByText(STORED)).toBeVisible();
  rmSync(host.folder, { recursive: true });
});
