import {
  DENVER,
  DESKTOP,
  ESTES_PARK,
  MID_PACIFIC,
  SEATTLE,
  expect,
  expectAccessible,
  linkTo,
  test,
} from './support';
import { button, touchStroke, typeViewpoint, viewpointBar } from './support/controls';
import {
  expectSkyOverLand,
  frameCount,
  restingFrame,
  terrainLabels,
  terrainView,
  watchTerrainFrames,
} from './support/terrain';

test.beforeEach(({ page }) => watchTerrainFrames(page));

const slider = (page) => page.getByRole('slider', { name: 'Altitude above ground' });
const labelOf = (page, name) => terrainLabels(page, new RegExp(`^${name}, `));

async function open(page, place, altitudeM = 0) {
  await page.goto(linkTo('terrain', place, altitudeM));
  return restingFrame(page);
}

async function barPlace(page) {
  const [, lat, lon] = (await viewpointBar(page).innerText())
    .replace(/−/g, '-')
    .match(/(-?[\d.]+), (-?[\d.]+)/);
  return { lat: Number(lat), lon: Number(lon) };
}

async function facingDeg(page) {
  await restingFrame(page);
  return Number((await page.getByText(/^Facing /).innerText()).match(/\d+/)[0]);
}

/** The heights that the camera is drawn from on its way to the summit of Longs Peak. */
async function heightsOnWayToLongsPeak(page) {
  const start = await open(page, ESTES_PARK);
  await labelOf(page, 'Longs Peak').click();
  await button(page, 'Set as viewpoint').click();
  await expect(viewpointBar(page)).toContainText('40.25');
  await expect.poll(async () => (await restingFrame(page)).eyeM[2]).toBeGreaterThan(4345);
  const heightsM = await page.evaluate(() => window.terrainFrames.map(({ eyeM }) => eyeM[2]));
  return [...new Set(heightsM)].filter((heightM) => heightM !== start.eyeM[2]);
}

test.describe('with the app stored', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance check 4: terrain, radar and labels render offline from 10,000 m', async ({
    page,
    context,
  }) => {
    test.slow();
    await page.goto('/settings');
    await expect(page.getByText('The app and its data are stored')).toBeVisible({
      timeout: 120_000,
    });
    await context.setOffline(true);
    const failed = [];
    page.on('requestfailed', (request) => failed.push(request.url()));

    await page.goto('/terrain');
    await typeViewpoint(page, {
      Latitude: `${SEATTLE.lat}`,
      Longitude: `${SEATTLE.lon}`,
      Altitude: '10000',
    });
    await button(page, 'Set viewpoint').click();
    await expect(labelOf(page, 'Mount Rainier')).toBeVisible();
    const frame = await restingFrame(page);
    expectSkyOverLand(frame);
    expect(frame.eyeM[2]).toBeCloseTo(10_050, -2.5);

    await page.getByRole('tab', { name: 'Radar' }).click();
    await expect(page.getByRole('button', { name: /^Mount Rainier, peak, 9\d km/ })).toBeVisible();
    await expect(page.getByText(/could not|No connection|went wrong/)).toBeHidden();
    expect(failed).toEqual([]);
  });
});

test('Acceptance check 12: with reduced motion, "Set as viewpoint" jumps', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await heightsOnWayToLongsPeak(page)).toHaveLength(1);
});

test('without reduced motion, "Set as viewpoint" glides', async ({ page }) => {
  expect((await heightsOnWayToLongsPeak(page)).length).toBeGreaterThan(8);
});

test('opens on the best peak, with its label on the drawn summit', async ({ page }) => {
  const frame = await open(page, ESTES_PARK);
  expectSkyOverLand(frame);
  await expect(labelOf(page, 'Longs Peak')).toHaveAccessibleName(/bearing 209 degrees, ahead/);
  const view = await terrainView(page).boundingBox();
  const dot = await terrainView(page).getByTestId('anchor:gnis:204979').boundingBox();
  // The sky is a smooth gradient, so the first step in it is the summit.
  const summitPx = frame.column.findIndex(
    ([red], y) => y > 0 && Math.abs(red - frame.column[y - 1][0]) > 8,
  );
  expect(dot.x + dot.width / 2 - view.x).toBeCloseTo(view.width / 2, -0.3);
  expect(Math.abs(dot.y + dot.height / 2 - view.y - summitPx)).toBeLessThan(3);
});

test('mid-ocean shows sea under sky, and says why there are no labels', async ({ page }) => {
  const { column } = await open(page, MID_PACIFIC);
  const [red, green, blue] = column.at(-1);
  expect([red < green, green < blue, red < column[column.length >> 2][0]]).toEqual([
    true,
    true,
    true,
  ]);
  await expect(page.getByText('Few landmarks here')).toBeVisible();
  await expect(terrainLabels(page)).toHaveCount(0);
});

test('opening and turning keep GPS; moving leaves it', async ({ page, gps }) => {
  await gps.fix(ESTES_PARK);
  await page.goto('/terrain');
  await expect(labelOf(page, 'Longs Peak')).toBeVisible();
  await page.keyboard.press('Shift+ArrowLeft');
  await expect.poll(() => facingDeg(page)).toBe(199);
  await expect(viewpointBar(page)).toContainText('GPS');
  await page.keyboard.press('ArrowUp');
  await expect(viewpointBar(page)).toContainText('Manual');
  expect((await barPlace(page)).lat).toBeLessThan(ESTES_PARK.lat - 0.005);
});

test('the slider runs from 0 to 15,000 m above ground, by keyboard too', async ({ page }) => {
  const ground = await open(page, DENVER);
  await slider(page).press('End');
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '15,000 m above ground');
  await expect(viewpointBar(page)).toContainText(/16,\d\d\d m/);
  expect((await restingFrame(page)).eyeM[2]).toBeCloseTo(16_600, -2.5);
  await slider(page).press('Home');
  expect((await restingFrame(page)).eyeM[2]).toBe(ground.eyeM[2]);
  expect(await barPlace(page)).toEqual(DENVER);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('two fingers tilt and zoom in place, and one moves', async ({ page, devtools }) => {
    await open(page, ESTES_PARK);
    const summitY = async () => {
      await restingFrame(page);
      const view = await terrainView(page).boundingBox();
      const dot = await terrainView(page).getByTestId('anchor:gnis:204979').boundingBox();
      return dot.y + dot.height / 2 - view.y - view.height / 2;
    };
    const startY = await summitY();
    await touchStroke(
      devtools,
      [
        [150, 520],
        [150, 620],
      ],
      [
        [250, 520],
        [250, 620],
      ],
    );
    const tiltedY = await summitY();
    expect(tiltedY - startY).toBeGreaterThan(60);
    await touchStroke(
      devtools,
      [
        [140, 600],
        [75, 600],
      ],
      [
        [250, 600],
        [315, 600],
      ],
    );
    expect((await summitY()) / tiltedY).toBeGreaterThan(1.3);
    expect(await barPlace(page)).toEqual(ESTES_PARK);

    await touchStroke(devtools, [
      [60, 150],
      [60, 400],
    ]);
    await expect.poll(async () => (await barPlace(page)).lat).toBeLessThan(ESTES_PARK.lat - 0.015);
  });
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP });

  test('the mouse, wheel and buttons fly, and Look around keeps the heading', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await open(page, ESTES_PARK);
    async function drag(dx, dy) {
      await page.mouse.move(700, 130);
      await page.mouse.down();
      await page.mouse.move(700 + dx, 130 + dy, { steps: 5 });
      await page.mouse.up();
    }

    await button(page, 'Turn right').click();
    expect(await facingDeg(page)).toBe(219);
    const summit = terrainView(page).getByTestId('anchor:gnis:204979');
    const before = await summit.boundingBox();
    await page.mouse.move(700, 130);
    await page.mouse.wheel(0, -200);
    await expect.poll(async () => (await summit.boundingBox())?.x).toBeLessThan(before.x - 60);

    await page.keyboard.down('Shift');
    await drag(-300, 0);
    await page.keyboard.up('Shift');
    expect(await facingDeg(page)).toBeGreaterThan(223);
    expect(await barPlace(page)).toEqual(ESTES_PARK);

    await drag(0, 300);
    await expect.poll(async () => (await barPlace(page)).lon).toBeLessThan(ESTES_PARK.lon - 0.02);
    const headingDeg = await facingDeg(page);
    await button(page, 'Look around').click();
    await expect(page).toHaveURL(/\/look\?heading=/);
    expect(Number(new URL(page.url()).searchParams.get('heading'))).toBeCloseTo(headingDeg, -0.1);
  });

  test('is painted again after a resize', async ({ page }) => {
    await open(page, DENVER);
    await page.setViewportSize({ width: 900, height: 640 });
    const frame = await restingFrame(page);
    expect(frame.column).toHaveLength(Math.round((await terrainView(page).boundingBox()).height));
    expectSkyOverLand(frame);
  });
});

test('three loads with the tab, and leaving it frees the context', async ({ page }) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await page.goto('/saved');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  expect(scripts.join()).not.toContain('TerrainCanvas');
  await page.getByRole('tab', { name: 'Terrain' }).click();
  await restingFrame(page);
  expect(scripts.join()).toContain('TerrainCanvas');

  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect
    .poll(() => page.evaluate(() => window.terrainFrames.at(-1).gl.isContextLost()))
    .toBe(true);
  const drawn = await frameCount(page);
  await page.getByRole('tab', { name: 'Terrain' }).click();
  await expect.poll(() => frameCount(page)).toBeGreaterThan(drawn);
  expectSkyOverLand(await restingFrame(page));
});

test('a lost context is replaced, with the same view', async ({ page }) => {
  const before = await open(page, DENVER);
  const drawn = await frameCount(page);
  await page.evaluate(() =>
    window.terrainFrames.at(-1).gl.getExtension('WEBGL_lose_context').loseContext(),
  );
  await expect.poll(() => frameCount(page)).toBeGreaterThan(drawn);
  expect(await restingFrame(page)).toEqual(before);
});

test('says so when there is no GL, and can try again', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, ...rest) {
      return type.includes('webgl') && !window.hasGl ? null : getContext.call(this, type, ...rest);
    };
  });
  await page.goto(linkTo('terrain', DENVER));
  await expect(page.getByRole('heading', { name: '3D terrain can’t be drawn here' })).toBeVisible();
  await expect(button(page, 'Look around')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => (window.hasGl = true));
  await button(page, 'Try again').click();
  expectSkyOverLand(await restingFrame(page));
});

test('a missing pack file gives a message, and a retry brings the terrain', async ({ page }) => {
  await page.route('**/*.bin', (route) => route.fulfill({ status: 404 }));
  await page.goto(linkTo('terrain', ESTES_PARK));
  await expect(page.getByText('could not be read')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(labelOf(page, 'Longs Peak')).toHaveAccessibleName(/ahead/);
  expectSkyOverLand(await restingFrame(page));
});
