import { DENVER, expect, expectAccessible, linkTo, test } from './support';

const button = (page, name) => page.getByRole('button', { name });
const disc = (page) => page.getByRole('group', { name: /^Radar,/ });

async function openRadar(page, altitudeM) {
  await page.goto(linkTo('radar', DENVER, altitudeM));
  await expect(page.getByText(/^Showing \d+ of/)).toBeVisible();
}

/** Clockwise from the top of the disc. */
async function angleDeg(page, mark) {
  const [a, b] = [await disc(page).boundingBox(), await mark.boundingBox()];
  const right = b.x + b.width / 2 - a.x - a.width / 2;
  const up = a.y + a.height / 2 - b.y - b.height / 2;
  return (Math.atan2(right, up) * 180) / Math.PI;
}

const gapDeg = (a, b) => Math.abs(((a - b + 900) % 360) - 180);

test('Acceptance check 5: the airport filter clears Radar and Nearby', async ({ page }) => {
  await openRadar(page, 3000);
  const airports = button(page, /, airport, /);
  await expect(airports.first()).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Heading-up' })).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Airports').click();
  await expect(airports).toHaveCount(0);
  await button(page, 'Nearby').click();
  await expect(page.getByRole('radio', { name: 'By distance' })).toBeVisible();
  await expect(button(page, /, city, /).first()).toBeVisible();
  await expectAccessible(page);
  // With every other kind off too, any airport left would head the list.
  for (const kind of ['Peaks', 'Lakes', 'Cities', 'Parks', 'Structures']) {
    await page.getByRole('button', { name: kind, exact: true }).click();
  }
  await expect(page.getByText('Every kind is turned off. Turn one on.')).toBeVisible();
  await button(page, 'Airports').click();
  await expect(airports.first()).toBeVisible();
});

test('Acceptance check 6: heading-up turns the dots and north', async ({ page, compass }) => {
  await compass.install(DENVER, 0);
  await openRadar(page, 3000);
  await page.getByRole('radio', { name: 'Heading-up' }).click();
  const north = page.getByRole('img', { name: 'North' });
  const dot = button(page, /, peak, /).first();
  await expect.poll(async () => gapDeg(await angleDeg(page, north), 0)).toBeLessThan(1);
  const beforeDeg = await angleDeg(page, dot);
  await compass.face(90);
  await expect.poll(async () => gapDeg(await angleDeg(page, north), -90)).toBeLessThan(1);
  expect(gapDeg(await angleDeg(page, dot), beforeDeg - 90)).toBeLessThan(2);
  await expect(dot).toHaveAccessibleName(/degrees, (turn (left|right) \d+|ahead)$/);
});

test('a tap beside a dot opens it, and the count reveals hidden ones', async ({ page }) => {
  await openRadar(page, 0);
  const dots = await button(page, /, bearing /).evaluateAll((all) =>
    all.map((dot) => ({ name: dot.ariaLabel, ...dot.getBoundingClientRect().toJSON() })),
  );
  const lowest = dots.sort((a, b) => b.y - a.y)[0];
  await page.mouse.click(lowest.x + lowest.width / 2, lowest.bottom + 4);
  await expect(page.getByRole('dialog', { name: lowest.name.split(', ')[0] })).toBeVisible();
  await button(page, 'Close').click();
  await button(page, /hidden by terrain/).click();
  await expect(button(page, /, behind terrain$/).first()).toBeVisible();
});

test('Nearby gives no bearing to the place where the viewer stands', async ({ page }) => {
  await page.goto(linkTo('nearby', { lat: 40.7484, lon: -73.9857 }));
  const row = button(page, /^Empire State Building,/);
  await expect(row).toContainText('You are here');
  await expect(row).not.toContainText('°');
});
