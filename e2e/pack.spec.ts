import { DENVER, MID_PACIFIC, expect, linkTo, test } from './support';
import { button } from './support/controls';

const OVERVIEW = /\/overview\.[^/]*bin/;
const aPeak = (page) => page.getByRole('button', { name: /, peak, / }).first();

async function spoil(route, change) {
  await route.fulfill({ body: change(await (await route.fetch()).body()) });
}

const FAULTS = {
  'The file overview.bin is missing.': (route) => route.fulfill({ status: 404 }),
  'The file overview.bin could not be loaded.': (route) => route.abort(),
  'A web page arrived in place of the file overview.bin.': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<!doctype html><title>Sign in</title>' }),
  'The file overview.bin is cut short.': (route) => spoil(route, (body) => body.subarray(0, 999)),
  'The file overview.bin is damaged.': (route) => spoil(route, (body) => body.fill(7, 999)),
};

for (const [reason, answer] of Object.entries(FAULTS)) {
  test(`"${reason}" is shown, and a retry recovers`, async ({ page }) => {
    await page.route(OVERVIEW, answer);
    await page.goto(linkTo('nearby', DENVER));
    await expect(page.getByText(reason)).toBeVisible();
    await page.unroute(OVERVIEW);
    await button(page, 'Try again').click();
    await expect(aPeak(page)).toBeVisible();
    await expect(page.getByText(reason)).toBeHidden();
  });
}

test('a view loads only the few pack files around it, once each', async ({ page }) => {
  const files = [];
  page.on('request', (request) => request.url().includes('.bin') && files.push(request.url()));
  await page.goto(linkTo('nearby', DENVER));
  await expect(aPeak(page)).toBeVisible();
  expect(new Set(files).size).toBe(files.length);
  expect(files.length).toBeLessThanOrEqual(12);
});

test('the coverage notice shows at sea and over the border, and not in remote Alaska', async ({
  page,
}) => {
  const notice = page.getByText('Few landmarks here');
  for (const place of [MID_PACIFIC, { lat: 32.5149, lon: -117.0382 }]) {
    await page.goto(linkTo('nearby', place));
    await expect(notice).toBeVisible();
  }
  await page.goto(linkTo('nearby', { lat: 68.2, lon: -156 }, 10_000));
  await expect(page.getByRole('button', { name: /, bearing / }).first()).toBeVisible();
  await expect(notice).toBeHidden();
});
