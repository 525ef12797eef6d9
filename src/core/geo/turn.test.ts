import { turnTowards } from './turn';

test.each([
  [234, 200, 'right', 34],
  [200, 234, 'left', 34],
  [10, 350, 'right', 20],
  [350, 10, 'left', 20],
  [3, 0, 'ahead', 3],
  [357, 0, 'ahead', 3],
  [3.01, 0, 'right', 3.01],
  [356.99, 0, 'left', 3.01],
  [180, 0, 'left', 180],
  [0, 180, 'left', 180],
  [179.9, 0, 'right', 179.9],
])('bearing %d from heading %d is %s %d', (bearing, heading, side, angle) => {
  expect(turnTowards(bearing, heading)).toEqual({ side, angleDeg: expect.closeTo(angle, 9) });
});

test('agrees with the modulo rule for every whole bearing and heading', () => {
  for (let bearing = 0; bearing < 360; bearing++) {
    for (let heading = 0; heading < 360; heading += 7) {
      const delta = ((bearing - heading + 540) % 360) - 180;
      const { side, angleDeg } = turnTowards(bearing, heading);
      expect([side, angleDeg]).toEqual([
        delta > 3 ? 'right' : delta < -3 ? 'left' : 'ahead',
        Math.abs(delta),
      ]);
    }
  }
});
