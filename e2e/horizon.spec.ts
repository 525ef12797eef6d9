import {
  DENVER,
  ESTES_PARK,
  MID_PACIFIC,
  SEATTLE,
  expect,
  expectAccessible,
  linkTo,
  test,
} from './support';
import { settle } from './support/audit';
import {
  LONGS_PEAK,
  RAD,
  heading,
  label,
  longsAnchor,
  missDeg,
  openAtEstesPark,
} from './support/horizon';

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

test('"Show on map" leads from a tab to the map', async ({ page, compass, camera }) => {
  await openAtEstesPark({ page, compass, camera });
  await label(page, 'Longs Peak').click();
  await page.getByRole('button', { name: 'Show on map' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(label(page, 'Longs Peak')).toBeVisible();
});

test('leaving the tab stops the camera', async ({ page, compass, camera }) => {
  await openAtEstesPark({ page, compass, camera });
  const track = await page.locator('video').evaluateHandle((v) => v.srcObject.getTracks()[0]);
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
});

test('two notices leave the skyline its labels on a small phone, either way up', async ({
  page,
  compass,
  camera,
}) => {
  await camera.deny();
  await compass.install(DENVER, 253);
  await page.goto(linkTo('horizon', DENVER));
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    await expect(page.getByText('The camera is off')).toBeVisible();
    await expect(page.getByText('Location is off')).toBeVisible();
    await settle(page);
    await expect(label(page.getByTestId('labels'), 'Mount Blue Sky')).toBeVisible();
  }
});

test('the calibration banner comes and goes with the accuracy that Safari reports', async ({
  page,
  camera,
}) => {
  await camera.allow();
  await page.addInitScript(() => {
    delete window.ondeviceorientationabsolute;
    window.accuracyDeg = 10;
    setInterval(() => {
      const event = new DeviceOrientationEvent('deviceorientation', {
        alpha: 0,
        beta: 85,
        gamma: 0,
      });
      dispatchEvent(
        Object.assign(event, {
          webkitCompassHeading: 204,
          webkitCompassAccuracy: window.accuracyDeg,
        }),
      );
    }, 50);
  });
  await page.goto(linkTo('horizon', ESTES_PARK));
  await expect(heading(page, 212)).toBeVisible();
  const banner = page.getByRole('status').filter({ hasText: 'The compass needs calibration' });
  await expect(banner).toBeHidden();
  await page.evaluate(() => (window.accuracyDeg = 50));
  await expect(banner).toBeVisible();
  await expect(label(page, 'Longs Peak')).toBeVisible();
  await page.evaluate(() => (window.accuracyDeg = 5));
  await expect(banner).toBeHidden();
});

test('mid-ocean, each view says why it is empty', async ({ page }) => {
  for (const screen of ['horizon', 'terrain', 'radar', 'map', 'nearby']) {
    await page.goto(linkTo(screen, MID_PACIFIC));
    await expect(page.getByText('Few landmarks here')).toBeVisible();
  }
});
