import { ESTES_PARK, PHONE, expect, linkTo, test } from './support';
import { layoutFaults, setTextScale, settle, themeFaults } from './support/audit';
import { button, dialog, radio } from './support/controls';
import {
  IN_PICTURE,
  heading,
  label,
  openAtEstesPark,
  stopClock,
  turnWithoutRest,
} from './support/horizon';

const SMALL = { width: 320, height: 568 };
const labelNames = (page) =>
  page
    .getByTestId('labels')
    .getByRole('button')
    .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));

/** axe in both themes, then the layout as it is and on a small phone with 200% text. */
async function expectUsableAtAnySize(page, devtools, state) {
  const faults = [...(await themeFaults(page)), ...(await layoutFaults(page, IN_PICTURE))];
  await page.setViewportSize(SMALL);
  await setTextScale(devtools, 2);
  faults.push(...(await layoutFaults(page, IN_PICTURE)).map((fault) => `enlarged: ${fault}`));
  await setTextScale(devtools, 1);
  await page.setViewportSize(PHONE);
  await settle(page);
  expect.soft(faults, state).toEqual([]);
}

test('every state of Horizon is usable', async ({ page, compass, camera, gps, devtools }) => {
  const check = (state) => expectUsableAtAnySize(page, devtools, state);
  await camera.deny();
  await gps.deny();
  await compass.install(ESTES_PARK, 212);
  await page.goto(linkTo('horizon', ESTES_PARK, 2543, 'msl'));
  await expect(label(page, 'Longs Peak')).toBeVisible();
  await expect(page.getByText('Location is off')).toBeVisible();
  await check('camera and location denied');

  await camera.allow();
  await expect(page.getByTestId('night-sky')).toHaveCount(0);
  await button(page, 'Dismiss').click();
  await label(page, 'Longs Peak').press('Enter');
  await check('the sheet');
  await button(page, 'Close').click();

  await button(page, 'Align').click();
  for (const method of ['Outline', 'Landmark', 'Aircraft']) {
    await radio(page, method).click();
    await check(`Align by ${method}`);
  }
  await button(page, 'Close').click();

  await compass.face(300);
  await expect(heading(page, 300)).toBeVisible();
  await button(page, 'Hold').click();
  await expect(page.getByTestId('guide')).toBeVisible();
  await check('Find and Hold');
});

test('a name in 200% text can be read whole on a small phone', async ({
  page,
  compass,
  camera,
  gps,
  devtools,
}) => {
  await page.setViewportSize(SMALL);
  await setTextScale(devtools, 2);
  await gps.fix(ESTES_PARK);
  await openAtEstesPark({ page, compass, camera });
  const name = label(page, 'Longs Peak').getByText('Longs Peak');
  await expect(name).toHaveCSS('font-size', '28px');
  await expect(name).toBeInViewport({ ratio: 0.99 });
  expect(await name.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test.describe('in miles', () => {
  test.use({ locale: 'en-US' });

  test('labels are read from left to right, and renamed only when a turn ends', async ({
    page,
    compass,
    camera,
  }) => {
    await page.clock.install();
    await openAtEstesPark({ page, compass, camera }, 204);
    const longsPeak = label(page.getByTestId('labels'), 'Longs Peak');
    const spoken = 'Longs Peak, peak, 12 mi, bearing 209 degrees';
    await expect(longsPeak).toHaveAccessibleName(`${spoken}, turn right 5`);
    await expect.poll(async () => (await labelNames(page)).length).toBeGreaterThan(2);
    const bearings = (await labelNames(page)).map((name) => Number(name.match(/bearing (\d+)/)[1]));
    expect(bearings).toEqual(bearings.toSorted((a, b) => a - b));

    await stopClock(page);
    await turnWithoutRest(page, 12);
    await expect(longsPeak).toHaveAccessibleName(`${spoken}, turn right 5`);
    await page.clock.resume();
    await expect(longsPeak).toHaveAccessibleName(`${spoken}, turn left 7`);
  });
});

test('the sheet and Align take the focus and give it back', async ({ page, compass, camera }) => {
  const holdsFocus = (name) => expect(dialog(page, name).locator(':focus')).toHaveCount(1);
  await openAtEstesPark({ page, compass, camera });
  for (const [opener, name] of [
    [label(page, 'Longs Peak'), 'Longs Peak'],
    [button(page, 'Align'), 'Align'],
  ]) {
    await opener.press('Enter');
    await holdsFocus(name);
    await page.keyboard.press('Escape');
    await expect(opener).toBeFocused();
  }

  // The label has left the view by the time that its sheet closes, so the screen stands in.
  await label(page, 'Longs Peak').press('Enter');
  await holdsFocus('Longs Peak');
  await compass.face(300);
  await expect(heading(page, 300)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('main')).toBeFocused();
});
