import { ESTES_PARK, SEATTLE, expect, expectAccessible, linkTo, test } from './support';
import { button, dialog, field, radio, typeViewpoint, viewpointBar } from './support/controls';

const IN_DENVER = '39.7392, −104.9903';
const IN_ESTES_PARK = '40.4028, −105.5105';
const IN_SEATTLE = '47.6062, −122.3321';

async function expectBar(page, mode, place) {
  await expect(viewpointBar(page)).toHaveAccessibleName(new RegExp(`^${mode}.* ${place}`));
}

test('a fresh install follows GPS, and never stores a fix', async ({ page, gps }) => {
  await gps.fix(ESTES_PARK, { altitude: 2541, altitudeAccuracy: 5 });
  await page.goto('/saved');
  await expectBar(page, 'GPS', `${IN_ESTES_PARK} · 2,5\\d\\d m`);
  await gps.fix(SEATTLE);
  await expectBar(page, 'GPS', IN_SEATTLE);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/40\.40|47\.60/);
});

test('a lost signal is not passed off as GPS', async ({ page, gps, devtools }) => {
  await gps.fix(ESTES_PARK);
  await page.goto('/saved');
  await expectBar(page, 'GPS', IN_ESTES_PARK);
  await devtools.send('Emulation.setGeolocationOverride', {});
  await expectBar(page, 'Last fix', IN_ESTES_PARK);
});

test('location denied forces manual, and a later permission is picked up', async ({
  page,
  gps,
}) => {
  await gps.deny();
  await page.goto('/saved');
  await viewpointBar(page).click();
  await radio(page, 'GPS').click();
  await expect(dialog(page, 'Viewpoint')).toContainText('Location is not allowed');
  await expect(radio(page, 'Manual')).toBeChecked();
  await expectBar(page, 'Manual', IN_DENVER);

  await gps.fix(ESTES_PARK);
  await expectBar(page, 'GPS', IN_ESTES_PARK);
  await expect(radio(page, 'GPS')).toBeChecked();
});

test('a pasted pair and 35,000 ft set a viewpoint that outlasts a restart', async ({
  page,
  gps,
}) => {
  await gps.fix(ESTES_PARK);
  await page.goto('/saved');
  await typeViewpoint(page, { Latitude: '47°36′22.3″N 122°19′55.6″W', Altitude: '35,000' });
  await expect(field(page, 'Longitude')).toHaveValue(/^122°19/);
  await expect(page.getByText('Altitude must be 15,000 m or less')).toBeVisible();
  await radio(page, 'ft').click();
  await radio(page, 'Above sea level').click();
  await button(page, 'Set viewpoint').click();
  await expectBar(page, 'Manual', `${IN_SEATTLE} · 10,668 m`);
  await page.reload();
  await expectBar(page, 'Manual', `${IN_SEATTLE} · 10,668 m`);
});

test('a GPS altitude stays behind when another place is typed', async ({ page, gps }) => {
  await gps.fix(ESTES_PARK, { altitude: 2560, altitudeAccuracy: 5 });
  await page.goto('/saved');
  await viewpointBar(page).click();
  await expect(radio(page, 'Above sea level')).toBeChecked();
  await field(page, 'Latitude').fill('47.6062, -122.3321');
  await expect(field(page, 'Altitude')).toHaveValue('0');
  await expect(radio(page, 'Above ground')).toBeChecked();
});

test('invalid input blocks setting and saving, with the reason', async ({ page }) => {
  await page.goto('/saved');
  await typeViewpoint(page, { Latitude: '104W', Longitude: '181' });
  await button(page, 'Save viewpoint').click();
  await button(page, 'Set viewpoint').click();
  await expect(field(page, 'Latitude')).toHaveAccessibleDescription(/E and W mark a longitude/);
  await expect(field(page, 'Longitude')).toHaveAccessibleDescription(/from −180 to 180/);
  await expect(field(page, 'Name')).toBeHidden();
  await expectBar(page, 'Manual', IN_DENVER);
  await expectAccessible(page);
});

test('typed text outlasts fixes and other screens, and goes only on request', async ({
  page,
  gps,
}) => {
  await gps.fix(ESTES_PARK);
  await page.goto('/saved');
  await expectBar(page, 'GPS', IN_ESTES_PARK);
  await typeViewpoint(page, { Latitude: '41.5' });
  await gps.fix(SEATTLE);
  await expectBar(page, 'GPS', IN_SEATTLE);
  await button(page, 'Settings').click();
  await button(page, 'Back').click();
  await viewpointBar(page).click();
  await expect(field(page, 'Longitude')).toHaveValue('-105.5105');

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Latitude')).toHaveValue('41.5');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

for (const screen of [
  '',
  'horizon',
  'terrain',
  'radar',
  'map',
  'nearby',
  'search',
  'saved',
  'settings',
]) {
  test(`a link to /${screen} wins over the stored viewpoint and GPS`, async ({ page, gps }) => {
    await gps.fix(ESTES_PARK);
    await page.goto(linkTo('saved', { lat: 35, lon: -100 }));
    await expectBar(page, 'Manual', '35.0000');
    await page.goto(linkTo(screen, SEATTLE, 3000, 'msl'));
    await expect(page).not.toHaveURL(/lat=/);
    await expect(page).toHaveURL(new RegExp(`/${screen}`));
    await page.goto('/saved');
    await expectBar(page, 'Manual', `${IN_SEATTLE} · 3,000 m`);
  });
}

test('a link applies once', async ({ page }) => {
  await page.goto(linkTo('saved', SEATTLE));
  await expectBar(page, 'Manual', IN_SEATTLE);
  await typeViewpoint(page, { Latitude: '40.4028, -105.5105' });
  await button(page, 'Set viewpoint').click();
  await button(page, 'Settings').click();
  await button(page, 'Back').click();
  await expectBar(page, 'Manual', IN_ESTES_PARK);
  await page.reload();
  await expectBar(page, 'Manual', IN_ESTES_PARK);
});

test('a bad link gives its reason and moves nothing', async ({ page }) => {
  for (const [query, reason] of [
    ['lat=91&lon=0', 'Latitude must be from −90 to 90'],
    ['lat=40', 'Enter a longitude'],
    ['lat=40&lon=-105&alt=-5', 'Altitude must be 0 or more'],
    ['lat=40&lon=-105&ref=moon', '“ref” must be agl or msl'],
    ['lat=40&lat=41&lon=-105', 'It gives a value twice'],
  ]) {
    await page.goto(`/saved?${query}`);
    await expect(page.getByText(`The position in the link was ignored. ${reason}`)).toBeVisible();
    await expectBar(page, 'Manual', IN_DENVER);
  }
});
