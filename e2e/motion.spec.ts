import { DENVER, expect, linkTo, test } from './support';
import { button, dialog, viewpointBar } from './support/controls';
import { mapLabels } from './support/map';
import { campRecords, seedStorage } from './support/storage';

/** Counts the most looks (place and opacity) that any one element goes through after `action`. */
async function looksAfter(page, action) {
  await page.evaluate(() => {
    const looks = new Map();
    const watching = (window.watching = { looks });
    (function sample() {
      for (const element of document.querySelectorAll('body *')) {
        const { transform, opacity } = getComputedStyle(element);
        looks.set(element, (looks.get(element) ?? new Set()).add(transform + opacity));
      }
      if (window.watching === watching) requestAnimationFrame(sample);
    })();
  });
  await action();
  await page.waitForTimeout(500);
  return page.evaluate(() => {
    const { looks } = window.watching;
    window.watching = null;
    return Math.max(...[...looks.values()].map(({ size }) => size));
  });
}

for (const isReduced of [true, false]) {
  test(`with reduced motion ${isReduced ? 'on, nothing glides' : 'off, the check sees gliding'}`, async ({
    page,
  }) => {
    await seedStorage(page, campRecords(1));
    await page.goto(linkTo('saved', DENVER));
    const card = await page.getByTestId('saved-entry').boundingBox();
    // After the start, since a user may change the setting with the app open.
    if (isReduced) await page.emulateMedia({ reducedMotion: 'reduce' });

    await page.mouse.move(300, card.y + 30);
    await page.mouse.down();
    await page.mouse.move(120, card.y + 30, { steps: 6 });
    const looks = { swipe: await looksAfter(page, () => page.mouse.up()) };
    looks.toast = await looksAfter(page, () =>
      button(dialog(page, 'Delete “Camp 1”?'), 'Delete').click(),
    );
    looks.sheet = await looksAfter(page, () => viewpointBar(page).click());
    looks.ripple = await looksAfter(page, () => button(page, 'Close').click({ delay: 300 }));
    looks.page = await looksAfter(page, () => button(page, 'Settings').press('Enter'));
    await button(page, 'Back').click();
    looks.tab = await looksAfter(page, () => page.getByRole('tab', { name: 'Radar' }).click());
    await page.getByRole('tab', { name: 'Map' }).click();
    await mapLabels(page).first().waitFor();
    looks.map = await looksAfter(page, () => page.getByLabel(/^Map\. Arrow keys/).press('ArrowUp'));

    // Before, after, and one look on the way in, such as the pressed one.
    const gliding = Object.keys(looks).filter((step) => looks[step] > 3);
    if (isReduced) expect(gliding).toEqual([]);
    else expect(gliding).not.toEqual([]);
  });
}
