import { TEST_SITE, expect } from '.';

const MAGENTA_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4z/AfAAQAAf8iCjrwAAAAAElFTkSuQmCC',
  'base64',
);

export const sendTile = (route) => route.fulfill({ contentType: 'image/png', body: MAGENTA_PNG });

/** Stands in for Mapbox. Replace `answer` to make it misbehave. */
export async function standInTiles(context) {
  const server = { requests: [], answer: sendTile };
  await context.route(`${TEST_SITE.mapboxUrl}/**`, (route) => {
    server.requests.push(route.request().url());
    return server.answer(route);
  });
  return server;
}

/** On Settings: downloads the 10 km around the viewpoint at zooms 2 to 10. Returns its row. */
export async function downloadArea(page, name) {
  await page.getByRole('button', { name: 'New area' }).click();
  const form = page.getByRole('dialog', { name: 'New area' });
  await form.getByRole('textbox', { name: 'Area name' }).fill(name);
  await form.getByRole('radio', { name: '10 km' }).click();
  while (!(await form.getByText('zoom 2 to 10').isVisible())) {
    await form.getByRole('button', { name: 'Closest zoom: lower' }).click();
  }
  await form.getByRole('button', { name: 'Download' }).click();
  return page.getByRole('group', { name, exact: true });
}

/** Waits until the stand-in's magenta fills at least a twentieth of the map. */
export async function expectTilesDrawn(page) {
  const magentaShare = async () =>
    page.evaluate(
      async (png) => {
        const picture = await createImageBitmap(await (await fetch(png)).blob());
        const pen = new OffscreenCanvas(40, 40).getContext('2d');
        pen.drawImage(picture, 0, 0, 40, 40);
        const { data } = pen.getImageData(0, 0, 40, 40);
        const isMagenta = (red, at) => at % 4 === 0 && red > 150 && data[at + 1] < 40;
        return data.filter(isMagenta).length / 1600;
      },
      `data:image/png;base64,${(await page.getByTestId('map').screenshot()).toString('base64')}`,
    );
  await expect.poll(magentaShare).toBeGreaterThan(0.05);
}

export const mapLabels = (page) =>
  page.getByTestId('map').getByRole('button', { name: /, bearing \d+ degrees/ });
