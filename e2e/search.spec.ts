import { servePlaces } from '../scripts/standins/places';
import { DENVER, TEST_SITE, expect, expectAccessible, linkTo, test } from './support';

const field = (page) => page.getByLabel('Search by name');
const hits = (page) => page.getByRole('button', { name: /, bearing / });
const online = (page) => page.getByRole('button', { name: 'Search addresses online' });

let standIn;
let asked;
test.beforeAll(async () => (standIn = await servePlaces(0)));
test.afterAll(() => void standIn.server.close());
test.beforeEach(async ({ page }) => {
  asked = [];
  await page.route(`${TEST_SITE.placesUrl}*`, async (route) => {
    const { search } = new URL(route.request().url());
    asked.push(search);
    await route.fulfill({ response: await route.fetch({ url: standIn.url + search }) });
  });
  await page.goto(linkTo('search', DENVER));
});

test('Acceptance check 2: distance and bearing of a searched peak', async ({ page }) => {
  await field(page).fill("pike's peak");
  await expect(hits(page).first()).toHaveAccessibleName(/^Pikes Peak, peak, 100 km/);
  await expectAccessible(page);
  await hits(page).first().click();
  // To 38.8405, −105.0442: 100.03 km at 182.7°.
  const sheet = page.getByRole('dialog', { name: 'Pikes Peak' });
  await expect(sheet).toContainText('100.0 km');
  await expect(sheet).toContainText('183°');
});

test('the sheet does not blame terrain for a peak that is far over the horizon', async ({
  page,
}) => {
  await field(page).fill('mount rainier');
  await hits(page).first().click();
  await expect(page.getByRole('dialog')).toContainText('Washington · out of sight');
});

test('Acceptance check 10: offline, only local results', async ({ page, context }) => {
  // The service worker is blocked here, so the letter's file must have loaded first.
  await field(page).fill('de');
  await expect(hits(page).first()).toBeVisible();
  await context.setOffline(true);
  await field(page).fill('denali');
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(online(page)).toBeDisabled();
  await expect(hits(page).first()).toHaveAccessibleName(/^Denali/);
  expect(asked).toEqual([]);
});

test('Acceptance check 11: an online place becomes the viewpoint', async ({ page }) => {
  await field(page).fill('1600 Pennsylvania Avenue');
  await expect(page.getByText('No landmark has that name')).toBeVisible();
  expect(asked).toEqual([]);
  await online(page).click();
  await page.getByRole('button', { name: /^1600 Pennsylvania Avenue NW/ }).click();
  await expect(page.getByText(/38\.8977, −77\.0365/).first()).toBeVisible();
  expect(asked).toEqual(['?q=1600+Pennsylvania+Avenue']);
});

test('"Set as viewpoint" on a result leaves Search for a view', async ({ page }) => {
  await field(page).fill('pikes peak');
  await hits(page).first().click();
  await page.getByRole('button', { name: 'Set as viewpoint' }).click();
  await expect(page.getByText('Viewpoint moved to Pikes Peak')).toBeVisible();
  await expect(page.getByTestId('viewpoint-bar')).toContainText('38.84');
});

test('a refusal gives a toast, and local results stay', async ({ page }) => {
  await page.route(`${TEST_SITE.placesUrl}*`, (route) => route.fulfill({ status: 429 }));
  await field(page).fill('denver');
  await online(page).click();
  await expect(page.getByText(/^Online search failed\./)).toBeVisible();
  await expect(hits(page).first()).toHaveAccessibleName(/^Denver, city/);
});

test('well-known places come first, however they are typed', async ({ page }) => {
  for (const [query, first] of [
    ['mt rainier', /^Mount Rainier, peak/],
    ['mount st. helens', /^Mount (Saint|St\.) Helens, peak/],
    ['canon city', /^Ca[ñn]on City, city.*Colorado$/],
    ['haleakala', /^Haleakalā, peak/],
    ['springfield il', /^Springfield, city.*Illinois$/],
  ]) {
    await field(page).fill(query);
    await expect(hits(page).first()).toHaveAccessibleName(first);
  }
});
