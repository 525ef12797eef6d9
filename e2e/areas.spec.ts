import { DENVER, TEST_SITE, expect, expectAccessible, linkTo, test as base } from './support';
import { downloadArea, expectTilesDrawn, mapLabels, sendTile, standInTiles } from './support/map';

const test = base.extend({
  tiles: [
    async ({ context, page }, provide) => {
      const tiles = await standInTiles(context);
      await page.goto(linkTo('settings', DENVER));
      await provide(tiles);
    },
    { auto: true },
  ],
});

const cacheNames = (page) => page.evaluate(() => caches.keys());
/** Answers the first five requests, and the rest with `misbehave`. */
const afterFive = (tiles, misbehave) => (route) =>
  tiles.requests.length <= 5 ? sendTile(route) : misbehave(route);

test('a download is drawn with its credits, keeps no token, and can be deleted', async ({
  page,
  tiles,
}) => {
  const row = await downloadArea(page, 'Denver');
  await expect(row).toContainText('Ready');
  await expectAccessible(page);
  expect(tiles.requests).toContain(
    `${TEST_SITE.mapboxUrl}/styles/v1/mapbox/outdoors-v12/tiles/512/10/213/388?access_token=${TEST_SITE.mapboxToken}`,
  );
  const stored = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    const entries = [...(await cache.keys()), ...(await cache.matchAll())];
    return JSON.stringify([localStorage, entries.map(({ url }) => url)]);
  });
  expect(stored).toContain('10/213/388');
  expect(stored).not.toContain(TEST_SITE.mapboxToken);

  tiles.requests.length = 0;
  await page.goto('/map');
  await expectTilesDrawn(page);
  await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
  await expect(page.getByText('Area not downloaded')).toBeVisible();
  await expectAccessible(page);
  for (let i = 0; i < 4; i++) await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page.getByText('Area not downloaded')).toBeHidden();
  await expectTilesDrawn(page);
  expect(tiles.requests).toEqual([]);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete Denver' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row).toBeHidden();
  expect(await cacheNames(page)).toEqual([]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Area not downloaded')).toBeVisible();
});

for (const [cause, misbehave, message] of [
  ['a 401', (route) => route.fulfill({ status: 401 }), 'refused this build’s token'],
  ['a 429', (route) => route.fulfill({ status: 429 }), 'limiting requests'],
  ['a lost connection', (route) => route.abort(), 'could not be reached'],
  [
    'a sign-in page',
    (route) => route.fulfill({ contentType: 'text/html', body: 'Hotel' }),
    'did not send map tiles',
  ],
  ['a stall', () => {}, 'stopped moving'],
]) {
  test(`${cause} fails the area, and a retry fetches only the rest`, async ({ page, tiles }) => {
    tiles.answer = afterFive(tiles, misbehave);
    const row = await downloadArea(page, 'Denver');
    await expect(row).toContainText(message, { timeout: 50_000 });

    const [first] = tiles.requests.splice(0);
    tiles.answer = sendTile;
    await row.getByRole('button', { name: 'Retry' }).click();
    await expect(row).toContainText('Ready');
    expect(tiles.requests).not.toContain(first);
  });
}

test('a full disk fails the area', async ({ page, devtools, baseURL, tiles }) => {
  tiles.answer = (route) =>
    route.fulfill({ contentType: 'image/png', body: Buffer.alloc(100_000) });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 250_000 });
  await expect(await downloadArea(page, 'Denver')).toContainText('no room left');
});

test('a restart interrupts the queue, and cancelling leaves nothing', async ({ page, tiles }) => {
  tiles.answer = afterFive(tiles, () => {});
  const [first, second] = [await downloadArea(page, 'A'), await downloadArea(page, 'B')];
  await expect(first).toContainText(/Downloading, [1-9]\d%/);
  await expect(second).toContainText('Queued');
  await expectAccessible(page);
  await second.getByRole('button', { name: 'Cancel' }).click();
  await expect(second).toBeHidden();

  await page.reload();
  await expect(first).toContainText('interrupted');
  await first.getByRole('button', { name: 'Retry' }).click();
  await first.getByRole('button', { name: 'Cancel' }).click();
  await expect(first).toBeHidden();
  expect(await cacheNames(page)).toEqual([]);
});

test('an area whose tiles the browser has dropped is not called ready', async ({ page }) => {
  const row = await downloadArea(page, 'Denver');
  await expect(row).toContainText('Ready');
  await page.evaluate(async () => caches.delete((await caches.keys())[0]));
  await page.reload();
  await expect(row).toContainText('no longer all on this device');
});

test('the form wants a name, states the limit and refuses more', async ({ page, tiles }) => {
  await page.goto('/map');
  await expect(mapLabels(page).first()).toBeVisible();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'New area' }).click();
  const form = page.getByRole('dialog', { name: 'New area' });
  await form.getByRole('radio', { name: 'Last map view' }).click();
  await expect(form).toContainText(/About \d+ MB: \d+ of the 3,000 tiles/);
  await form.getByRole('button', { name: 'Download' }).click();
  await expect(form.getByRole('textbox')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  for (let i = 0; i < 3; i++)
    await form.getByRole('button', { name: 'Closest zoom: higher' }).click();
  await expect(form).toContainText('over the limit of 3,000');
  await expect(form.getByRole('button', { name: 'Download' })).toBeDisabled();
  expect(tiles.requests).toEqual([]);
});
