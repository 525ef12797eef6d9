import { readHeadingDeg } from './typedHeading';

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

test.each([
  ['0', 0],
  ['360', 0],
  ['045', 45],
  [' 270° ', 270],
  ['270º', 270],
  ['12,5', 12.5],
  ['12.5 degrees', 12.5],
  ['90deg', 90],
  ['１８０', 180],
  ['n', 0],
  [' sw ', 225],
])('reads %j as %d°', (text, headingDeg) => {
  expect(readHeadingDeg(text, POINTS)).toBe(headingDeg);
});

test.each(['', ' ', '361', '360.1', '-10', '1e2', '0x10', '1 2', 'undefined', 'NS'])(
  'refuses %j',
  (text) => {
    expect(readHeadingDeg(text, POINTS)).toBeNull();
  },
);
