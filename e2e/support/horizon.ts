import { expect } from '@playwright/test';
import { mat3, quat, vec3 } from 'gl-matrix';

import { ESTES_PARK, linkTo } from './places';

export const RAD = Math.PI / 180;
export const LONGS_PEAK = { bearing: 208.6, elevation: 5.43 };
export const label = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name}, \\w+, `) });
export const longsAnchor = (page) => page.getByTestId('anchor:gnis:204979');

export async function openAtEstesPark({ page, compass, camera }, heading = 212) {
  await camera.allow();
  await compass.install(ESTES_PARK, heading);
  await page.goto(linkTo('horizon', ESTES_PARK, 2543, 'msl'));
  await expect(page.getByTestId('night-sky')).toHaveCount(0);
  await expect(label(page, 'Longs Peak')).toBeVisible();
}

/** Degrees between a dot and where a matrix projection of the same direction puts it. */
export async function missDeg(page, dot, { bearing, elevation }, [heading, pitch, roll]) {
  const [view, box] = [
    await page.getByTestId('horizon-view').boundingBox(),
    await dot.boundingBox(),
  ];
  if (!box) return Infinity;
  const [width, height] = await page
    .locator('video')
    .evaluate((v) => [v.videoWidth, v.videoHeight]);
  const longSide = Math.max(view.width / width, view.height / height) * Math.max(width, height);
  const turn = quat.rotateZ([], quat.create(), -heading * RAD);
  quat.rotateZ(turn, quat.rotateX(turn, turn, (90 + pitch) * RAD), -roll * RAD);
  const ray = [
    box.x + box.width / 2 - view.x - view.width / 2,
    view.y + view.height / 2 - box.y - box.height / 2,
    -longSide / 2 / Math.tan(32.5 * RAD),
  ];
  const target = [Math.sin(bearing * RAD), Math.cos(bearing * RAD), Math.tan(elevation * RAD)];
  return vec3.angle(vec3.transformMat3([], ray, mat3.fromQuat([], turn)), target) / RAD;
}

/** The compass strip, once the view rests on a heading that matches. */
export const heading = (page, degrees) =>
  page.getByRole('img', { name: new RegExp(`^Heading ${degrees}°`) });

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** For `layoutFaults`. A tap within 22 px of a label opens it, though its box is thinner. */
export const IN_PICTURE = {
  dense: '[data-testid=labels]',
  floating: '[data-testid=labels] > *, [role=img] > *',
};

/** Needs `page.clock.install()` before the page loads. */
export async function stopClock(page) {
  await page.clock.pauseAt(Date.now() + 600_000);
}

/** Turns right from 204° at Estes Park. The clock is stopped, so no slow frame can pass for a rest. */
export async function turnWithoutRest(page, byDeg) {
  for (let turnedDeg = 1; turnedDeg <= byDeg; turnedDeg++) {
    await page.evaluate((alpha) => {
      const init = { alpha, beta: 90, gamma: 0, absolute: true };
      dispatchEvent(new DeviceOrientationEvent('deviceorientationabsolute', init));
    }, 163.7 - turnedDeg);
    await page.clock.runFor(60);
  }
}
