import { expect, expectAccessible, test } from './support';
import {
  button,
  dialog,
  field,
  touchStroke,
  typeViewpoint,
  viewpointBar,
} from './support/controls';
import { FORMAT_1, campRecords, seedStorage } from './support/storage';

const PIKES_KEY = 'landmarks/saved/landmark/gnis:204770';
const PIKES = { [PIKES_KEY]: FORMAT_1[PIKES_KEY] };

const card = (page, name) =>
  page.getByTestId('saved-entry').filter({ has: page.getByText(name, { exact: true }) });

async function choose(page, name, action) {
  if (!(await button(card(page, name), action).isVisible())) {
    await button(page, `Actions for ${name}`).click();
  }
  await button(card(page, name), action).click();
}

async function saveViewpointAs(page, name, texts = {}) {
  await typeViewpoint(page, texts);
  await button(page, 'Save viewpoint').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
}

test('Acceptance check 1: a fresh install has nothing saved', async ({ page }) => {
  await page.goto('/saved');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance check 7: a saved viewpoint survives a restart', async ({ page }) => {
  await page.goto('/saved');
  await saveViewpointAs(page, 'Ridge camp', {
    Latitude: '40.4',
    Longitude: '-105.5',
    Altitude: '30',
  });
  await expect(card(page, 'Ridge camp')).toContainText('40.4000, −105.5000 · 30 m above ground');
  await page.reload();
  await expect(card(page, 'Ridge camp')).toContainText('40.4000, −105.5000 · 30 m above ground');
});

test('Acceptance check 8: an altitude of −5 is refused, and deleting asks first', async ({
  page,
}) => {
  await seedStorage(page, campRecords(1));
  await page.goto('/saved');
  await choose(page, 'Camp 1', 'Edit');
  await field(page, 'Altitude').fill('−5');
  await button(page, 'Save').click();
  await expect(dialog(page, 'Edit “Camp 1”')).toContainText('Altitude must be 0 or more');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await expect(card(page, 'Camp 1')).toContainText('30 m above ground');

  await choose(page, 'Camp 1', 'Delete');
  await button(dialog(page, 'Delete “Camp 1”?'), 'Delete').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('an edited viewpoint opens with its new position', async ({ page }) => {
  await seedStorage(page, campRecords(1));
  await page.goto('/saved');
  await choose(page, 'Camp 1', 'Edit');
  await field(page, 'Latitude').fill('N41 30');
  await field(page, 'Latitude').press('Enter');
  await page.getByRole('button', { name: /^Camp 1, 41.5000/ }).click();
  await expect(page).not.toHaveURL(/saved/);
  await expect(viewpointBar(page)).toContainText('41.5000, −105.5105');
});

test('names are checked, and a duplicate gets a number', async ({ page }) => {
  await seedStorage(page, campRecords(2));
  await page.goto('/saved');
  await choose(page, 'Camp 2', 'Rename');
  await expect(field(page, 'Name')).toBeFocused();
  for (const [name, message] of [
    ['  ', 'Enter a name'],
    ['x'.repeat(61), 'A name holds up to 60 characters'],
  ]) {
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(field(page, 'Name')).toHaveAccessibleDescription(message);
  }
  await field(page, 'Name').fill(' Camp 1 ');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await field(page, 'Name').press('Enter');
  await expect(card(page, 'Camp 1 (2)')).toBeVisible();
  await expect(button(page, 'Rename')).toBeFocused();
});

test('a note holds 200 characters, as plain text', async ({ page }) => {
  await seedStorage(page, PIKES);
  await page.goto('/saved');
  await choose(page, 'Pikes Peak', 'Edit');
  await field(page, 'Note').fill('x'.repeat(201));
  await button(page, 'Save').click();
  await expect(field(page, 'Note')).toHaveAccessibleDescription(/up to 200 characters/);
  await field(page, 'Note').fill('<b>Windy</b> {{name}} $t(saved.empty)');
  await button(page, 'Save').click();
  await expect(card(page, 'Pikes Peak')).toContainText('<b>Windy</b> {{name}} $t(saved.empty)');
  await expectAccessible(page);
});

test('a swipe asks to delete, and does not open the entry', async ({ page }) => {
  await seedStorage(page, campRecords(2));
  await page.goto('/saved');
  for (const answer of ['Cancel', 'Delete']) {
    await expect.poll(async () => (await card(page, 'Camp 1').boundingBox())?.x).toBe(12);
    const { y } = await card(page, 'Camp 1').boundingBox();
    await page.mouse.move(300, y + 30);
    await page.mouse.down();
    await page.mouse.move(120, y + 30, { steps: 12 });
    await page.mouse.up();
    await button(dialog(page, 'Delete “Camp 1”?'), answer).click();
  }
  await expect(page.getByTestId('saved-entry')).toHaveText([/Camp 2/]);
  await expect(page).toHaveURL(/saved/);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a stroke up scrolls the cards, and only a long one left deletes', async ({
    page,
    devtools,
  }) => {
    await seedStorage(page, campRecords(40));
    await page.goto('/saved');
    await expect(card(page, 'Camp 9')).toBeVisible();
    await touchStroke(devtools, [
      [300, 100],
      [260, 100],
    ]);
    await touchStroke(devtools, [
      [300, 600],
      [290, 300],
    ]);
    await expect(card(page, 'Camp 1')).not.toBeInViewport();
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByTestId('saved-list').evaluate((list) => (list.scrollTop = 0));
    await expect(async () => {
      const y = (await card(page, 'Camp 8').boundingBox()).y + 30;
      await touchStroke(devtools, [
        [300, y],
        [120, y],
      ]);
      await expect(page.getByRole('dialog')).toContainText('Delete “Camp', { timeout: 2000 });
    }).toPass();
  });
});

test('a landmark opens whether or not this pack holds it', async ({ page }) => {
  const { data } = FORMAT_1[PIKES_KEY];
  const landmark = { ...data.landmark, id: 'gnis:0', name: 'Knob of another pack', lat: 39.2 };
  await seedStorage(page, {
    ...PIKES,
    'landmarks/saved/landmark/gnis:0': {
      format: 1,
      data: { ...data, id: 'other', landmarkId: landmark.id, name: landmark.name, landmark },
    },
  });
  await page.goto('/saved');
  for (const [name, distance] of [
    ['Pikes Peak', '100.0 km'],
    [landmark.name, '60.1 km'],
  ]) {
    await card(page, name).getByRole('button').first().click();
    await expect(dialog(page, name)).toContainText(distance);
    await button(page, 'Close').click();
  }
});

test("two tabs see each other's entries, and erase none", async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto('/saved'), other.goto('/saved')]);
  await saveViewpointAs(page, 'Camp');
  await expect(card(other, 'Camp')).toBeVisible();
  await saveViewpointAs(other, 'Camp');
  await expect(card(page, 'Camp (2)')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('saved-entry')).toHaveCount(2);
});

test('full storage is reported, and the typed name stays', async ({ page }) => {
  await page.goto('/saved');
  await page.evaluate(() => {
    for (let size = 2 ** 23, index = 0; size >= 1; index++) {
      try {
        localStorage.setItem(`filler${index}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await saveViewpointAs(page, 'Ridge camp');
  await expect(dialog(page, 'Save viewpoint')).toContainText(
    'Not saved. The device’s storage is full',
  );
  await expect(page.getByTestId('saved-entry')).toHaveCount(0);
  await page.evaluate(() => localStorage.clear());
  await button(page, 'Save').click();
  await expect(card(page, 'Ridge camp')).toBeVisible();
});

test('unreadable entries are reported beside the good ones', async ({ page }) => {
  await seedStorage(page, {
    ...campRecords(1),
    'landmarks/saved/viewpoint/cut': '{"format":1,"da',
    'landmarks/saved/viewpoint/next': { format: 99, data: {} },
  });
  await page.goto('/saved');
  await expect(card(page, 'Camp 1')).toBeVisible();
  await expect(page.getByText('1 saved entry is damaged')).toBeVisible();
  await expect(page.getByText('1 saved entry is from a newer version')).toBeVisible();
});

test('2,000 entries scroll with only a few screens of cards drawn', async ({ page }) => {
  await seedStorage(page, campRecords(2000));
  await page.goto('/saved');
  await expect(card(page, 'Camp 1')).toBeVisible();
  await expect(async () => {
    await page.getByTestId('saved-list').evaluate((list) => (list.scrollTop += 4000));
    expect(await page.getByTestId('saved-list').evaluate((list) => list.scrollTop)).toBeGreaterThan(
      12_000,
    );
  }).toPass({ intervals: [100] });
  expect(await page.getByTestId('saved-entry').count()).toBeLessThan(100);
});
