import { DENVER, expect, test } from './support';

test('the fake compass, camera and GPS reach a page', async ({ page, compass, camera, gps }) => {
  await compass.install(DENVER, 107.5);
  await camera.allow();
  await gps.fix(DENVER, { altitude: 1600 });
  await page.goto('/metadata.json');
  await page.evaluate(() =>
    addEventListener('deviceorientationabsolute', ({ alpha, beta, gamma }) => {
      window.angles = [alpha + gamma, beta];
    }),
  );
  const angles = () => page.evaluate(() => window.angles);
  // Denver's declination is about 7.5° east, and alpha runs anticlockwise.
  await expect.poll(angles).toEqual([expect.closeTo(260, -0.5), expect.closeTo(90, 0)]);
  await compass.face(197.5, -20);
  await expect.poll(angles).toEqual([expect.closeTo(170, -0.5), expect.closeTo(70, 0)]);

  const locate = () =>
    page.evaluate(
      () =>
        new Promise((done) =>
          navigator.geolocation.getCurrentPosition(
            (fix) => done(fix.coords.altitude),
            (error) => done(error.code),
          ),
        ),
    );
  const film = () =>
    page.evaluate(() =>
      navigator.mediaDevices.getUserMedia({ video: true }).then(
        (stream) => stream.active,
        (error) => error.name,
      ),
    );
  expect([await locate(), await film()]).toEqual([1600, true]);
  await camera.deny();
  await gps.deny();
  expect([await locate(), await film()]).toEqual([1, 'NotAllowedError']);
});
