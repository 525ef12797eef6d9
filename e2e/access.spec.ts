import {
  DENVER,
  DESKTOP,
  MID_PACIFIC,
  PHONE,
  SEATTLE,
  TEST_SITE,
  expect,
  linkTo,
  test as base,
} from './support';
import { layoutFaults, setTextScale, themeFaults } from './support/audit';
import { button, dialog, field, radio, typeViewpoint } from './support/controls';
import { downloadArea, mapLabels, standInTiles } from './support/map';
import { FORMAT_1, campRecords, seedStorage } from './support/storage';
import { terrainLabels } from './support/terrain';

const SMALL = { width: 320, height: 568 };
const WINDOWS = [
  [SMALL, 1],
  [SMALL, 2],
  [{ width: 844, height: 390 }, 2],
  [DESKTOP, 1],
];
const DOTS = '[aria-label^="Radar, "] [role=button]';
/** A tap near a dot or a terrain label opens it. Labels shorten long names and run off the edge. */
const ALLOWED = {
  dense: `${DOTS}, [data-testid=labels]`,
  floating: '[data-testid=labels] > *, [data-testid=map] [role=button]',
  shortened: '[data-testid=labels]',
};
const SAVED = Object.entries(FORMAT_1).filter(([key]) => key.includes('/saved/'));

const test = base.extend({
  /** Checks the page as it stands, in each window. */
  audit: ({ page, devtools }, provide) =>
    provide(async (state) => {
      const faults = [];
      for (const [size, scale] of WINDOWS) {
        await page.setViewportSize(size);
        await setTextScale(devtools, scale);
        const found = await layoutFaults(page, ALLOWED);
        faults.push(...found.map((fault) => `${size.width} px, text ×${scale}: ${fault}`));
      }
      await page.setViewportSize(PHONE);
      expect.soft([...faults, ...(await themeFaults(page))], state).toEqual([]);
    }),
});

const tab = (page, name) => page.getByRole('tab', { name });
const query = (page) => page.getByLabel('Search by name');
const shows = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

test('Terrain', async ({ page, audit }) => {
  await page.goto(linkTo('terrain', DENVER, 3000));
  await terrainLabels(page).first().waitFor();
  await audit('terrain');
  await button(page, 'Show flight buttons').click();
  await audit('flight buttons');
});

test('Radar and Nearby', async ({ page, audit, compass }) => {
  await compass.install(DENVER, 200);
  await page.goto(linkTo('radar', DENVER));
  await shows(page, /^Showing/);
  await audit('radar');
  await button(page, 'Nearby').click();
  await shows(page, /^[\d,]+ landmarks$/);
  await audit('nearby');
});

test('Map and its areas', async ({ page, context, audit }) => {
  const tiles = await standInTiles(context);
  await page.goto(linkTo('settings', DENVER));
  await button(page, 'New area').click();
  await button(page, 'Download').click();
  await audit('new area');
  await radio(dialog(page, 'New area'), '200 km').click();
  while (await button(page, 'Download').isEnabled()) {
    await button(page, 'Closest zoom: higher').click();
  }
  await audit('area over the limit');
  await button(page, 'Cancel').click();
  await expect(await downloadArea(page, 'Front Range')).toContainText('Ready');
  await button(page, 'Delete Front Range').click();
  await audit('delete area');
  // Elsewhere, or the next areas would copy the first one's tiles.
  await page.goto(linkTo('settings', SEATTLE));
  tiles.answer = (route) => route.fulfill({ status: 429 });
  await expect(await downloadArea(page, 'Foothills')).toContainText('Failed');
  tiles.answer = () => {};
  await expect(await downloadArea(page, 'Plains')).toContainText('Downloading');
  await audit('settings');
  await page.goto(linkTo('map', DENVER));
  await mapLabels(page).first().waitFor();
  await audit('map');
});

test('Search', async ({ page, context, audit }) => {
  const places = {
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [-104.98, 39.74] },
        properties: { label: '200 East Colfax Avenue, Denver', category: 'address' },
      },
    ],
  };
  await page.route(`${TEST_SITE.placesUrl}*`, (route) => route.fulfill({ json: places }));
  await page.goto(linkTo('search', DENVER));
  await shows(page, 'Find a landmark');
  await audit('search');
  await query(page).fill('denver');
  await button(page, 'Search addresses online').click();
  await shows(page, '200 East Colfax');
  await audit('results');
  await context.setOffline(true);
  await query(page).fill('denver c');
  await shows(page, 'No connection');
  await audit('no connection');
  await context.setOffline(false);
  await page.route(`${TEST_SITE.placesUrl}*`, (route) => route.fulfill({ status: 500 }));
  await query(page).fill('qqqq');
  await button(page, 'Search addresses online').click();
  await shows(page, 'Online search failed');
  await audit('no results');
});

test('Saved and its dialogs', async ({ page, audit }) => {
  await seedStorage(page, {
    ...Object.fromEntries(SAVED),
    ...campRecords(1),
    'landmarks/saved/viewpoint/cut': '{',
  });
  await page.goto('/saved');
  await button(page, 'Actions for Ridge camp').click();
  await audit('saved');
  await button(page, 'Edit').click();
  await field(page, 'Altitude').fill('-5');
  await audit('edit position');
  await page.keyboard.press('Escape');
  await audit('discard');
  await button(page, 'Discard').click();
  await button(page, 'Delete').click();
  await audit('delete');
  await button(dialog(page, 'Delete “Ridge camp”?'), 'Delete').click();
  await button(page, 'Actions for Pikes Peak').click();
  await button(page, 'Edit').click();
  await audit('note');
});

test('unreadable storage', async ({ page, audit }) => {
  await seedStorage(page, Object.fromEntries(SAVED));
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes('/saved/')) throw new Error('Storage is unavailable');
      return getItem.call(this, key);
    };
  });
  await page.goto('/saved');
  await shows(page, 'Saved places could not be read');
  await audit('saved without storage');
});

test('an empty Saved tab and the viewpoint sheet', async ({ page, audit, gps }) => {
  await gps.deny();
  await page.goto('/saved');
  await shows(page, 'Nothing saved yet');
  await audit('nothing saved');
  await typeViewpoint(page, { Latitude: '104W' });
  await audit('viewpoint');
  await field(page, 'Latitude').fill('40');
  await button(page, 'Save viewpoint').click();
  await button(page, 'Save').click();
  await audit('name');
});

test('places with no landmarks, and a mistyped link', async ({ page, audit }) => {
  await page.goto(linkTo('radar', MID_PACIFIC));
  await shows(page, 'No landmarks to show');
  await audit('empty radar');
  await button(page, 'Nearby').click();
  await shows(page, 'No landmarks to show');
  await audit('empty nearby');
  await page.goto('/nowhere');
  await shows(page, 'There is no such page');
  await audit('no such page');
});

test('unreadable data', async ({ page, audit }) => {
  await page.route('**/*.bin', (route) => route.fulfill({ status: 404 }));
  await page.goto(linkTo('terrain', DENVER));
  await shows(page, 'could not be read');
  await audit('terrain without data');
  await tab(page, 'Map').click();
  await shows(page, 'Area not downloaded');
  await audit('map without data');
  await button(page, 'Search').click();
  await query(page).fill('denver');
  await shows(page, 'Search is not working');
  await audit('search without data');
});

test('no WebGL', async ({ page, audit }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto(linkTo('terrain', DENVER));
  await shows(page, '3D terrain can’t be drawn here');
  await audit('terrain without WebGL');
  await tab(page, 'Map').click();
  await shows(page, 'The map could not be shown');
  await audit('map without WebGL');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('dots and markers have the spoken form, in miles', async ({ page, compass }) => {
    await compass.install(DENVER, 200);
    await page.goto(linkTo('radar', DENVER));
    const spoken =
      /^.+, (peak|lake|city|airport|park|structure), [\d.,]+ (mi|ft), bearing \d+ degrees, (turn (left|right) \d+|ahead)$/;
    for (const [screen, marks] of [
      ['Radar', page.locator(DOTS)],
      ['Map', mapLabels(page)],
    ]) {
      await tab(page, screen).click();
      await expect(marks.first()).toHaveAccessibleName(spoken);
      const names = await marks.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
      expect(names.filter((name) => !spoken.test(name))).toEqual([]);
    }
  });
});

test('a phone on its side keeps each tab clear of the notch, once', async ({ page, devtools }) => {
  const [width, notchPx] = [844, 50];
  await page.setViewportSize({ width, height: 390 });
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { left: notchPx, right: notchPx },
  });
  for (const [screen, content] of [
    ['map', button(page, 'Set viewpoint at map center')],
    ['saved', page.getByTestId('saved-list')],
  ]) {
    await page.goto(linkTo(screen, DENVER));
    await expect(async () => {
      const box = await content.boundingBox();
      const gapPx = width - box.x - box.width;
      expect(gapPx, screen).toBeGreaterThanOrEqual(notchPx);
      expect(gapPx, screen).toBeLessThan(2 * notchPx);
    }).toPass({ timeout: 20_000 });
  }
});
