import { DENVER, expect, expectAccessible, test } from './support';
import { button, field, radio, touchStroke } from './support/controls';
import {
  LONGS_PEAK,
  heading,
  label,
  longsAnchor,
  middleOf,
  missDeg,
  openAtEstesPark,
} from './support/horizon';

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

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a drag carries the outline along, a pinch fits its width, and Reset undoes both', async ({
    page,
    compass,
    camera,
    devtools,
  }) => {
    await openAtEstesPark({ page, compass, camera });
    await button(page, 'Align').tap();
    const [x, y] = await middleOf(longsAnchor(page));
    const offsetPx = async (dx, dy) => {
      const [nowX, nowY] = await middleOf(longsAnchor(page));
      return Math.hypot(nowX - x - dx, nowY - y - dy);
    };
    await touchStroke(devtools, [
      [x, y],
      [x + 80, y + 30],
    ]);
    await expect(page.getByText('Aligned')).toBeVisible();
    await expect.poll(() => offsetPx(80, 30)).toBeLessThan(8);

    const [middleX, middleY] = await middleOf(page.getByTestId('horizon-view'));
    const fromMiddlePx = () => offsetPx(middleX - x, middleY - y);
    const draggedPx = await fromMiddlePx();
    await touchStroke(
      devtools,
      [
        [115, 450],
        [75, 450],
      ],
      [
        [275, 450],
        [315, 450],
      ],
    );
    await expect(page.getByText(/^Field of view 5\d°$/)).toBeVisible();
    await expect.poll(async () => (await fromMiddlePx()) / draggedPx).toBeGreaterThan(1.1);

    await button(page, 'Reset').tap();
    await expect(page.getByText('Field of view 65°')).toBeVisible();
    await expect(page.getByText('Aligned')).toBeHidden();
    await expect.poll(() => offsetPx(0, 0)).toBeLessThan(1);
  });
});

test('in flight, a window or a typed heading corrects a wrong compass', async ({
  page,
  compass,
  camera,
  gps,
}) => {
  const fly = (northM, trackDeg) =>
    gps.fix(
      { lat: DENVER.lat + northM / 111_195, lon: DENVER.lon },
      { altitude: 10_000, altitudeAccuracy: 10, heading: trackDeg, speed: 250 },
    );
  const alignInAircraft = async () => {
    await page.getByRole('button', { name: /^Align/ }).click();
    await radio(page, 'Aircraft').click();
  };
  await camera.allow();
  await fly(0, 0);
  await compass.install(DENVER, 200, -10);
  await page.goto('/horizon');
  await expect(heading(page, 200)).toBeVisible();

  await button(page, 'Hold').click();
  await alignInAircraft();
  await button(page, 'Right window').click();
  await expect(heading(page, 90)).toBeVisible();
  await alignInAircraft();
  await button(page, 'Left window').click();
  await expect(heading(page, 270)).toBeVisible();
  await fly(250, 0);
  await fly(500, 350);
  await expect(heading(page, 260)).toBeVisible();

  await alignInAircraft();
  await field(page, 'True heading of the camera').fill('400');
  await button(page, 'Set heading').click();
  await expect(page.getByText('Type degrees from 0 to 360')).toBeVisible();
  await field(page, 'True heading of the camera').fill(' nw ');
  await page.keyboard.press('Enter');
  await expect(heading(page, 315)).toBeVisible();
  await expect(label(page.getByTestId('labels'), 'Longs Peak')).toBeVisible();
});
