import { DENVER, ESTES_PARK, PHONE, expect, linkTo, test } from './support';
import { expectUsable } from './support/audit';
import { touchStroke } from './support/controls';
import { IN_PICTURE, heading, longsAnchor, middleOf } from './support/horizon';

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
  await expectUsable(page, IN_PICTURE);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the scene, and not the page', async ({ page, devtools }) => {
    await page.goto(`${linkTo('look', ESTES_PARK, 2543, 'msl')}&heading=212`);
    await expect(longsAnchor(page)).toBeVisible();
    const fromMiddlePx = async () => PHONE.width / 2 - (await middleOf(longsAnchor(page)))[0];
    const beforePx = await fromMiddlePx();
    // The fingers' gap doubles, but a browser's pinch starts only after about 45 px.
    await touchStroke(
      devtools,
      [
        [125, 540],
        [55, 540],
      ],
      [
        [265, 540],
        [335, 540],
      ],
    );
    await expect.poll(async () => (await fromMiddlePx()) / beforePx).toBeGreaterThan(1.4);
    expect((await fromMiddlePx()) / beforePx).toBeLessThan(2.05);
    await expect(heading(page, 212)).toBeVisible();
    expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  });
});
