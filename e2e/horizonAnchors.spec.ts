import { CAMERA_PICTURE, DENVER, expect, linkTo, test } from './support';
import {
  LONGS_PEAK,
  RAD,
  longsAnchor,
  middleOf,
  missDeg,
  openAtEstesPark,
  stopClock,
  turnWithoutRest,
} from './support/horizon';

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
  await page.clock.install();
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  const commits = () => page.evaluate(() => window.commits);
  await openAtEstesPark({ page, compass, camera }, 204);
  await expect(page.getByTestId('skyline')).toBeAttached();
  await page.waitForLoadState('networkidle');

  await stopClock(page);
  let before;
  do {
    before = await commits();
    await page.clock.runFor(1000);
  } while (before !== (await commits()));
  expect(before).toBeGreaterThan(0);

  const [startPx] = await middleOf(longsAnchor(page));
  await turnWithoutRest(page, 12);
  expect(startPx - (await middleOf(longsAnchor(page)))[0]).toBeGreaterThan(60);
  expect(await commits()).toBe(before);
});
