import { DENVER, DESKTOP, expect, linkTo, test } from './support';
import { button, dialog, field, viewpointBar } from './support/controls';
import { campRecords, seedStorage } from './support/storage';

test.use({ viewport: DESKTOP });

/** Presses Tab until the control has the focus, and then the key. */
async function reach(page, control, key = 'Enter') {
  await control.waitFor();
  for (let step = 0; step < 150; step++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

async function expectToHoldFocus(page, layer) {
  await expect(layer.locator(':focus')).toHaveCount(1);
  const stops = await layer.locator('button, input, textarea, [tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let step = 0; step <= stops + 1; step++) {
      await page.keyboard.press(key);
      expect(await layer.locator(':focus').count(), `${key} left it`).toBe(1);
    }
  }
}

/** Opens a sheet or dialog, which must take and hold the focus, and return it on Escape. */
async function expectRoundTrip(page, opener, name) {
  await reach(page, opener);
  await expectToHoldFocus(page, dialog(page, name));
  await page.keyboard.press('Escape');
  await expect(dialog(page, name)).toBeHidden();
  await expect(opener).toBeFocused();
}

test("Saved's dialogs take, hold and return the focus", async ({ page }) => {
  await seedStorage(page, campRecords(2));
  await page.goto('/saved');
  await reach(page, button(page, 'Actions for Camp 1'), 'Space');
  await expectRoundTrip(page, button(page, 'Rename'), 'Rename');
  await expectRoundTrip(page, button(page, 'Edit'), 'Edit “Camp 1”');
  await expectRoundTrip(page, button(page, 'Delete'), 'Delete “Camp 1”?');

  await reach(page, button(page, 'Rename'));
  await expect(field(page, 'Name')).toBeFocused();
  await field(page, 'Name').fill('');
  await page.keyboard.press('Enter');
  await expect(dialog(page, 'Rename')).toContainText('Enter a name');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await reach(page, button(page, 'Discard'));
  await expect(button(page, 'Rename')).toBeFocused();

  await reach(page, button(page, 'Delete'));
  await reach(page, button(dialog(page, 'Delete “Camp 1”?'), 'Delete'));
  await expect(page.getByTestId('saved-entry')).toHaveCount(1);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: /^Camp 2,/ })).toBeFocused();
});

test('sheets, and a dialog over one, do the same', async ({ page }) => {
  await page.goto(linkTo('search', DENVER));
  await page.getByLabel('Search by name').fill('pikes peak');
  const hit = page.getByRole('button', { name: /^Pikes Peak, peak/ }).first();
  await expectRoundTrip(page, hit, 'Pikes Peak');

  await page.goto('/saved');
  await expectRoundTrip(page, viewpointBar(page), 'Viewpoint');
  await page.keyboard.press('Enter');
  await expectRoundTrip(page, button(page, 'Save viewpoint'), 'Save viewpoint');
  await expect(dialog(page, 'Viewpoint')).toBeVisible();
});

test('tabs and pages work without a pointer', async ({ page }) => {
  await page.goto(linkTo('saved', DENVER));
  await reach(page, page.getByRole('tab', { name: 'Radar' }), 'Space');
  await reach(page, button(page, 'Settings'));
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeFocused();
  await expectRoundTrip(page, button(page, 'New area'), 'New area');
  await reach(page, button(page, 'Back'));
  await expect(button(page, 'Settings')).toBeFocused();
  await expect(page.getByText('Finding landmarks')).toBeHidden();
  await reach(page, page.getByRole('button', { name: /, peak, / }).first());
  await expect(page.getByRole('dialog')).toContainText('Peak');
});
