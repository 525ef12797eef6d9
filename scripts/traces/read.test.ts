import { readTrace } from './read';

const HEADER = 't,qw,qx,qy,qz,gx,gy,gz,mx,my,mz';
const ROW = '0.5,0.8,0.6,0,0,0.1,-0.2,0.3,20,-5,-40';
const CLEAN = `${HEADER}\n${ROW}\n`;

test('a row becomes a reading', () => {
  expect(readTrace(CLEAN)).toEqual([
    {
      timeS: 0.5,
      deviceToWorld: [0.6, 0, 0, 0.8],
      rateRadPerS: [0.1, -0.2, 0.3],
      fieldMicroT: [20, -5, -40],
      screenTurnDeg: 0,
    },
  ]);
});

test.each([
  ['a BOM and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a title, capitals and empty rows', `Walk 3\n\n${HEADER.toUpperCase()}\n,,,\n${ROW}\n\n`],
  ['true minus signs', CLEAN.replaceAll('-', '−')],
  ['other columns', `note,${HEADER},true_heading\nhi,${ROW},\n`],
])('%s change nothing', (_, text) => {
  expect(readTrace(text)).toEqual(readTrace(CLEAN));
});

test.each(['t,qw,qx,qy,qz\n0,1,0,0,0', `${HEADER}\n0,1,0,0,0,,,,,,`])(
  'the gyroscope and magnetometer may be missing',
  (text) => {
    expect(readTrace(text)).toMatchObject([{ rateRadPerS: undefined, fieldMicroT: undefined }]);
  },
);

test.each([
  ['', 'The header lacks t, qw'],
  [CLEAN.replace('gz', 'yaw'), 'The header lacks gz.'],
  [CLEAN.replace('mz', 'mz,t'), 'two columns named t'],
  [HEADER, 'no samples'],
  [CLEAN.replace('0.5', '#VALUE!'), 'Line 2: t must be a number'],
  [CLEAN + ROW.replace('0.5', '17.2'), 'Give t in seconds'],
  [CLEAN.replace('-0.2', 'n/a'), 'Line 2: gy must be a number, not "n/a"'],
  [CLEAN.replace('-0.2', ''), 'Line 2: gy must be a number'],
  [CLEAN.replace('-0.2', '-120'), 'radians a second'],
  [CLEAN.replace('0.8', '8'), 'must have length 1'],
  [`${CLEAN}0.6,1,0`, 'Line 3: 3 values stand under 11'],
  [CLEAN + ROW.replace('0.5', '0.4'), 'Line 3: t goes back'],
])('bad input is refused with its cause (%#)', (text, message) => {
  expect(() => readTrace(text)).toThrow(message);
});
