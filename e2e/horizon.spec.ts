import { mat3, quat, vec3 } from 'gl-matrix';

import {
  CAMERA_PICTURE,
  DENVER,
  ESTES_PARK,
  MID_PACIFIC,
  SEATTLE,
  expect,
  expectAccessible,
  linkTo,
  test,
} from './support';

const RAD = Math.PI / 180;
const LONGS_PEAK = { bearing: 208.6, elevation: 5.43 };
const label = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, \\w+, `) });
const longsAnchor = (page) => page.getByTestId('anchor:gnis:204979');

async function openAtEstesPark({ page, compass, camera }, heading = 212) {
  await camera.allow();
  await compass.install(ESTES_PARK, heading);
  await page.goto(linkTo('horizon', ESTES_PARK, 2543, 'msl'));
  await expect(page.getByTestId('night-sky')).toHaveCount(0);
  await expect(label(page, 'Longs Peak')).toBeVisible();
}

/** Degrees between a dot and where a matrix projection of the same direction puts it. */
async function missDeg(page, dot, { bearing, elevation }, [heading, pitch, roll]) {
  const [view, box] = [
    await page.getByTestId('horizon-view').boundingBox(),
    await dot.boundingBox(),
  ];
  if (!box) return Infinity;
  const [width, height] = await page
    .locator('video')
    .evaluate((v) => [v.videoWidth, v.videoHeight]);
  const longSide = Math.max(view.width / width, view.height / height) * Math.max(width, height);
  const turn = quat.rotateZ([], quat.create(), -heading * RAD);
  quat.rotateZ(turn, quat.rotateX(turn, turn, (90 + pitch) * RAD), -roll * RAD);
  const ray = [
    box.x + box.width / 2 - view.x - view.width / 2,
    view.y + view.height / 2 - box.y - box.height / 2,
    -longSide / 2 / Math.tan(32.5 * RAD),
  ];
  const target = [Math.sin(bearing * RAD), Math.cos(bearing * RAD), Math.tan(elevation * RAD)];
  return vec3.angle(vec3.transformMat3([], ray, mat3.fromQuat([], turn)), target) / RAD;
}

/** A place from which a landmark lies at a bearing, by the reverse great circle. */
function placeSeeing({ lat, lon }, bearing, km) {
  const arc = km / 111.195;
  return {
    lat: lat - arc * Math.cos(bearing * RAD),
    lon: lon - (arc * Math.sin(bearing * RAD)) / Math.cos(lat * RAD),
  };
}

test('Acceptance check 3: a label at 234° reads "Turn right 34°" from 200°', async ({
  page,
  compass,
  camera,
}) => {
  const place = placeSeeing({ lat: 40.2549, lon: -105.6162 }, 233.9, 18);
  await camera.allow();
  await compass.install(place, 200);
  await page.goto(linkTo('horizon', place));
  await page
    .getByRole('button', { name: /^Longs Peak, peak, 18 km, bearing 234 degrees, turn right 34$/ })
    .click();
  await expect(page.getByRole('dialog').getByText('Turn right 34°')).toBeVisible();
  await compass.face(234);
  await expect(page.getByRole('dialog').getByText('Ahead')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText('Nothing saved yet')).toBeHidden();
});

test('Acceptance check 9: without the camera, labels show on a dark sky', async ({
  page,
  compass,
  camera,
}) => {
  await camera.deny();
  await compass.install(ESTES_PARK, 212);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(linkTo('horizon', ESTES_PARK));
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByTestId('night-sky')).toBeVisible();
  await expect(label(page, 'Longs Peak')).toBeVisible();
  await expectAccessible(page);
});

test('Longs Peak is anchored on its summit in the picture', async ({
  page,
  compass,
  camera,
  packEdition,
}) => {
  test.skip(!CAMERA_PICTURE, 'needs the rendered picture');
  await openAtEstesPark({ page, compass, camera });
  await expect
    .poll(() => missDeg(page, longsAnchor(page), LONGS_PEAK, [212, 0, 0]))
    .toBeLessThan(0.3);
  if (packEdition !== 'full') return;
  const peaks = page.getByTestId('labels').getByRole('button', { name: /, peak, / });
  await expect.poll(() => peaks.count()).toBeGreaterThanOrEqual(7);
  const cut = await peaks
    .locator('div')
    .evaluateAll((all) =>
      all.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    );
  expect(cut).toEqual([]);
});

test('anchors match an independent projection, across north and at any roll', async ({
  page,
  compass,
  camera,
  gps,
}) => {
  const [lat, lon] = [40.2548614, -105.6162397];
  await camera.allow();
  // With location allowed there is no notice for the label to keep clear of.
  await gps.fix(DENVER);
  await compass.install({ lat, lon }, 0);
  // Due south of the summit: from high up, from its own height, and from below.
  for (const [km, altitude, pitch] of [
    [2, 13000, -80],
    [20, 4347, -2],
    [8, 9000, -33],
  ]) {
    const place = { lat: lat - km / 111.195, lon };
    const elevation = (Math.atan2(4347 - altitude, km * 1000) - (km * 0.87) / 12742) / RAD;
    await page.goto(linkTo('horizon', place, altitude, 'msl'));
    await expect(page.getByTestId('horizon-view')).toBeVisible();
    await expect(page.getByTestId('night-sky')).toHaveCount(0);
    for (const pose of [
      [355, pitch, 0],
      [4, pitch, 30],
      [358, pitch, 90],
      [2, pitch, -90],
    ]) {
      await compass.face(...pose);
      await expect
        .poll(() => missDeg(page, longsAnchor(page), { bearing: 0, elevation }, pose))
        .toBeLessThan(0.2);
    }
  }
});

test('an anchor 60° up matches the same projection', async ({ page, compass, camera }) => {
  // 88.96 m south of the Space Needle, whose top is 224 m above sea level.
  const place = { lat: 47.6197, lon: -122.3493 };
  const top = { bearing: 0, elevation: Math.atan2(224 - 70, 88.96) / RAD };
  await camera.allow();
  await compass.install(place, 0, 60);
  await page.goto(linkTo('horizon', place, 70, 'msl'));
  const dot = page.getByTestId('anchor:list:space-needle');
  await expect(dot).toBeVisible();
  await expect(page.getByTestId('night-sky')).toHaveCount(0);
  for (const pose of [
    [350, 60, 0],
    [10, 60, 30],
    [355, 60, 90],
    [5, 60, -90],
  ]) {
    await compass.face(...pose);
    await expect.poll(() => missDeg(page, dot, top, pose)).toBeLessThan(0.2);
  }
});

test('a turn within one set of labels renders nothing in React', async ({
  page,
  compass,
  camera,
}) => {
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  await openAtEstesPark({ page, compass, camera }, 204);
  expect(await page.evaluate(() => window.commits)).toBeGreaterThan(0);
  // Slow frames can pass for a rest, which may change the edge labels; then the turn is repeated.
  let direction = -1;
  await expect(async () => {
    direction = -direction;
    await page.waitForTimeout(2000);
    const start = await longsAnchor(page).boundingBox();
    const renders = await page.evaluate(async (sign) => {
      const before = window.commits;
      for (let step = 1; step <= 12; step++) {
        const turnedDeg = sign > 0 ? step : 12 - step;
        const init = { alpha: 163.7 - turnedDeg, beta: 90, gamma: 0, absolute: true };
        dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', init));
        await new Promise(requestAnimationFrame);
      }
      return window.commits - before;
    }, direction);
    expect(renders).toBe(0);
    expect(direction * (start.x - (await longsAnchor(page).boundingBox()).x)).toBeGreaterThan(20);
  }).toPass({ timeout: 60_000 });
});

for (const [place, peaks] of [
  [DENVER, { 'Pikes Peak': 183, 'Mount Blue Sky': 253, 'Longs Peak': 317 }],
  [SEATTLE, { 'Mount Rainier': 152 }],
]) {
  test(`${Object.keys(peaks).join(', ')}: labelled when faced`, async ({ page, compass }) => {
    await compass.install(place, 0);
    await page.goto(linkTo('horizon', place));
    await expect(page.getByTestId('horizon-view')).toBeVisible();
    for (const [name, bearing] of Object.entries(peaks)) {
      await compass.face(bearing);
      await expect(label(page.getByTestId('labels'), name)).toBeVisible();
    }
  });
}

test('one peak aligns a compass that is 20° off, and a guide leads back to it', async ({
  page,
  compass,
  camera,
}) => {
  await openAtEstesPark({ page, compass, camera });
  await page.getByRole('button', { name: 'Align', exact: true }).click();
  await page.getByRole('radio', { name: 'Landmark' }).click();
  await label(page, 'Longs Peak').click();
  await expectAccessible(page);
  await compass.face(LONGS_PEAK.bearing + 20, LONGS_PEAK.elevation);
  await expect(page.getByRole('img', { name: /^Heading 229°/ })).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText('Aligned')).toBeVisible();
  await compass.face(220);
  await expect
    .poll(() => missDeg(page, longsAnchor(page), LONGS_PEAK, [200, 0, 0]))
    .toBeLessThan(1);
  await compass.face(318.6);
  await expect(page.getByTestId('guide')).toContainText('Turn left 90°');
});

test('Hold freezes the picture and the labels', async ({ page, compass, camera }) => {
  await openAtEstesPark({ page, compass, camera });
  await page.getByRole('button', { name: 'Hold' }).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await compass.face(100, -60);
  await label(page, 'Longs Peak').click();
  await expect(page.getByText('Turn right 109°')).toBeVisible();
  expect(await missDeg(page, longsAnchor(page), LONGS_PEAK, [212, 0, 0])).toBeLessThan(0.5);
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Resume' }).click();
  await expect(longsAnchor(page)).toBeHidden();
});

test('leaving the tab stops the camera', async ({ page, compass, camera }) => {
  await openAtEstesPark({ page, compass, camera });
  const track = await page.locator('video').evaluateHandle((v) => v.srcObject.getTracks()[0]);
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
});

test('with no compass the tab is hidden, and the scene turns by keys and drag', async ({
  page,
  gps,
}) => {
  await gps.deny();
  await page.goto(linkTo('horizon', DENVER));
  await expect(page.getByText('No compass was found')).toBeVisible();
  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Horizon' })).toHaveCount(0);
  await page.goto('/look?heading=250');
  await expect(page.getByRole('img', { name: /^Heading 250°/ })).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('img', { name: /^Heading 255°/ })).toBeVisible();
  await page.mouse.move(300, 130);
  await page.mouse.down();
  await page.mouse.move(80, 130, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('img', { name: /^Heading 27\d°/ })).toBeVisible();
  await expectAccessible(page);
});

test('no screen calls another origin, and mid-ocean says why it is empty', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  for (const screen of ['horizon', 'terrain', 'radar', 'map', 'nearby']) {
    await page.goto(linkTo(screen, MID_PACIFIC));
    await expect(page.getByText('Few landmarks here')).toBeVisible();
  }
  for (const screen of ['search', 'saved', 'settings']) {
    await page.goto(`/${screen}`, { waitUntil: 'networkidle' });
  }
  expect([...origins]).toEqual([baseURL]);
});
