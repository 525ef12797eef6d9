import { expect } from '@playwright/test';

export const terrainView = (page) => page.getByTestId('terrain-view');
export const terrainLabels = (page, name = /, bearing \d+ degrees/) =>
  terrainView(page).getByRole('button', { name });

/**
 * Records each frame that WebGL draws, in `window.terrainFrames`: the eye that the shader was given,
 * and the colours down the middle of the picture, top first. Call it before `page.goto`.
 */
export function watchTerrainFrames(page) {
  return page.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    const { drawElements, getUniformLocation, uniform3f } = prototype;
    const eyeLocations = new WeakSet();
    let eyeM;
    window.terrainFrames = [];
    prototype.getUniformLocation = function (program, name) {
      const location = getUniformLocation.call(this, program, name);
      if (location && name === 'eyeM') eyeLocations.add(location);
      return location;
    };
    prototype.uniform3f = function (location, ...values) {
      if (eyeLocations.has(location)) eyeM = values;
      uniform3f.call(this, location, ...values);
    };
    prototype.drawElements = function (mode, count, ...rest) {
      drawElements.call(this, mode, count, ...rest);
      if (count <= 6) return;
      const { drawingBufferWidth: width, drawingBufferHeight: height } = this;
      const pixels = new Uint8Array(height * 4);
      this.readPixels(width >> 1, 0, 1, height, this.RGBA, this.UNSIGNED_BYTE, pixels);
      const column = Array.from({ length: height }, (_, y) => [...pixels.slice(y * 4, y * 4 + 3)]);
      window.terrainFrames.push({ eyeM, column: column.reverse(), gl: this });
    };
  });
}

export const frameCount = (page) => page.evaluate(() => window.terrainFrames.length);

/** Waits for a whole second with nothing drawn, and returns the last frame. */
export async function restingFrame(page) {
  await expect(async () => {
    const before = await frameCount(page);
    await page.waitForTimeout(1000);
    expect(before).toBeGreaterThan(0);
    expect(await frameCount(page)).toBe(before);
    await expect(page.getByText('Loading terrain')).toBeHidden({ timeout: 1 });
  }).toPass({ timeout: 60_000 });
  return page.evaluate(() => ({ ...window.terrainFrames.at(-1), gl: null }));
}

export function expectSkyOverLand({ column }) {
  const [skyRed, , skyBlue] = column[0];
  const [, landGreen, landBlue] = column.at(-1);
  expect(skyBlue).toBeGreaterThan(skyRed + 30);
  expect(landGreen).toBeGreaterThan(landBlue + 10);
}
