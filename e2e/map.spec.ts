import { DENVER, DESKTOP, SEATTLE, expect, expectAccessible, linkTo, test } from './support';
import { mapLabels } from './support/map';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const viewpointMark = (page) => page.getByRole('img', { name: 'Viewpoint', exact: true });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectCentredOn(locator, { x, y }) {
  await expect
    .poll(async () => {
      const centre = await centreOf(locator);
      return Math.hypot(centre.x - x, centre.y - y);
    })
    .toBeLessThan(2);
}

async function openMap(page, place = DENVER, altitudeM = 0) {
  await page.goto(linkTo('map', place, altitudeM, 'msl'));
  await expect(mapLabels(page).nth(2)).toBeVisible();
}

/** A point with no label or control over it, away from the viewpoint. */
function barePoint(page) {
  return page.evaluate(() => {
    for (let y = 240; y < 600; y += 20) {
      const isBare = (dx) =>
        [-24, 0, 24].every((dy) => document.elementFromPoint(80 + dx, y + dy).tagName === 'CANVAS');
      if ([-24, 0, 24].every(isBare)) return { x: 80, y };
    }
    throw new Error('Labels cover the whole map');
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} map labels landmarks with no request to another origin`, async ({
    page,
    context,
    baseURL,
  }) => {
    const elsewhere = [];
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) elsewhere.push(request.url());
    });
    await page.emulateMedia({ colorScheme });
    await openMap(page);
    await expect(page.getByText('Area not downloaded')).toBeVisible();
    await expect(page.getByText('© Mapbox')).toBeHidden();
    await expectAccessible(page);

    await page.getByRole('button', { name: /^Denver, city, / }).click();
    await expect(page.getByRole('dialog', { name: 'Denver' })).toBeVisible();
    expect(elsewhere).toEqual([]);
  });
}

test('labels keep apart, whole and filtered at every zoom', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await openMap(page);
  const faults = () =>
    mapLabels(page).evaluateAll((labels) =>
      labels.flatMap((label, i) => {
        const a = label.getBoundingClientRect();
        const touches = (b) =>
          a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
        const isCut = [...label.querySelectorAll('div')].some(
          (part) => part.scrollWidth > part.clientWidth + 1,
        );
        const overlaps = labels.slice(0, i).some((other) => touches(other.getBoundingClientRect()));
        return overlaps || (isCut && label.innerText.length < 28) ? label.ariaLabel : [];
      }),
    );
  for (let zoom = 8; zoom > 3; zoom--) {
    await expect.poll(faults).toEqual([]);
    await button(page, 'Zoom out').click();
  }
  await expect(page.getByRole('button', { name: /^Chicago, city/ })).toBeVisible();
  await button(page, 'Cities').click();
  await expect(page.getByRole('button', { name: /, city, / })).toHaveCount(0);
  await expect(mapLabels(page).first()).toBeVisible();
});

test('a right click sets the viewpoint and keeps a typed altitude', async ({ page }) => {
  await openMap(page, DENVER, 9000);
  const point = await barePoint(page);
  await page.mouse.click(point.x, point.y, { button: 'right' });
  await expectCentredOn(viewpointMark(page), point);
  await expect(page.getByRole('banner')).toContainText('9,000 m');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a long press sets the viewpoint, and a slow drag does not', async ({ page, devtools }) => {
    await openMap(page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    const point = await barePoint(page);
    await touch('touchStart', point);
    await expectCentredOn(viewpointMark(page), point);
    await touch('touchEnd');

    const before = await page.getByRole('banner').innerText();
    const start = await barePoint(page);
    await Promise.all([
      touch('touchStart', start),
      touch('touchMove', { ...start, x: start.x + 30 }),
      touch('touchMove', { ...start, x: start.x + 60 }),
    ]);
    await page.waitForTimeout(1200);
    await touch('touchEnd');
    expect((await centreOf(viewpointMark(page))).x).toBeGreaterThan(point.x + 20);
    expect(await page.getByRole('banner').innerText()).toBe(before);
  });
});

test('the keyboard moves the map and sets the viewpoint', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openMap(page);
  const centre = await centreOf(page.getByTestId('map'));
  await page.getByRole('region', { name: /^Map/ }).press('ArrowLeft');
  await expectCentredOn(viewpointMark(page), { ...centre, x: centre.x + 100 });
  await button(page, 'Set viewpoint at map center').press('Enter');
  // 100 px at zoom 8 is 100 × 360 / (512 × 256) = 0.2747° of longitude.
  await expect(page.getByRole('banner')).toContainText('39.7392, −105.2650');
});

test('search, “Show on map” and Nearby work from the map', async ({ page }) => {
  await openMap(page, SEATTLE);
  await button(page, 'Search landmarks').click();
  await page.getByRole('searchbox').fill('pikes peak');
  await page
    .getByRole('button', { name: /^Pikes Peak, peak/ })
    .first()
    .click();
  await button(page, 'Show on map').click();
  const label = page.getByTestId('map').getByRole('button', { name: /^Pikes Peak, peak/ });
  await expectCentredOn(label.getByTestId(/^anchor:/), await centreOf(page.getByTestId('map')));

  await button(page, 'Nearby').click();
  await expect(page.getByRole('heading', { name: 'Nearby' })).toBeVisible();
});

test('MapLibre loads with the map, and a failed load can be retried', async ({ page }) => {
  let asked = 0;
  await page.route('**/MapCanvas-*.js', (route) =>
    ++asked === 1 ? route.abort() : route.continue(),
  );
  await page.goto('/settings');
  await expect(button(page, 'New area')).toBeVisible();
  expect(asked).toBe(0);

  await page.goto('/map');
  await expect(page.getByText('The map could not be shown')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(mapLabels(page).first()).toBeVisible();
});
