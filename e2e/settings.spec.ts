import { expect, expectAccessible, linkTo, SEATTLE, test } from './support';
import { button, radio, viewpointBar } from './support/controls';
import { FORMAT_1, seedStorage } from './support/storage';

const CREAM = 'rgb(244, 239, 227)';
const MOSS = 'rgb(17, 22, 19)';

test('settings apply at once, reach a second tab and outlast a restart', async ({
  page,
  context,
}) => {
  const other = await context.newPage();
  await other.goto(linkTo('saved', SEATTLE, 3048, 'msl'));
  await expect(viewpointBar(other)).toContainText('3,048 m');

  await page.goto('/settings');
  await expectAccessible(page);
  for (const name of ['50 km', 'Imperial', '80 labels', 'Dark']) await radio(page, name).click();
  await page.getByRole('checkbox', { name: 'Airports' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', MOSS);
  await expect(viewpointBar(other)).toContainText('10,000 ft');

  await page.reload();
  for (const name of ['31 mi', 'Imperial', '80 labels', 'Dark']) {
    await expect(radio(page, name)).toBeChecked();
  }
  await expect(page.getByRole('checkbox', { checked: false })).toHaveAccessibleName('Airports');
  await expectAccessible(page);
});

test('the keyboard works every choice', async ({ page }) => {
  await page.goto('/settings');
  await button(page, 'Back').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowRight');
  await expect(radio(page, 'Imperial')).toBeChecked();
  await expect(radio(page, 'Imperial')).toBeFocused();
  await page.getByRole('checkbox', { name: 'Lakes' }).press('Space');
  await expect(page.getByRole('checkbox', { name: 'Lakes' })).not.toBeChecked();
});

test('About names the version, the pack, its sources and the privacy promise', async ({
  page,
  packEdition,
}) => {
  await page.goto('/settings');
  const main = page.getByRole('main');
  await expect(main).toContainText(/Version \d+\.\d+\.\d+/);
  await expect(main).toContainText(new RegExp(`${packEdition} pack, [\\d,]+ landmarks`, 'i'));
  await expect(main).toContainText('U.S. Geological Survey');
  await expect(main).toContainText('No account, ads, analytics or tracking');
});

test('the default theme and viewpoint never show before the stored ones', async ({ page }) => {
  await seedStorage(page, FORMAT_1);
  await page.addInitScript(() => {
    window.everShown = '';
    new MutationObserver(() => {
      window.everShown += document.getElementById('root')?.innerHTML ?? '';
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('/saved');
  await expect(viewpointBar(page)).toContainText('47.6062');
  const html = await page.evaluate(() => window.everShown);
  const backgrounds = [CREAM, MOSS].filter((color) => html.includes(`background-color: ${color}`));
  expect(backgrounds).toEqual([MOSS]);
  expect(html.includes('39.7392')).toBe(false);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as imperial', async ({ page }) => {
    await page.goto('/settings');
    await expect(radio(page, 'Imperial')).toBeChecked();
  });
});
