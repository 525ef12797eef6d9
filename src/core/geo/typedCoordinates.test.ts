import * as fc from 'fast-check';

import { readCoordinate, splitPair } from './typedCoordinates';

describe('readCoordinate', () => {
  it.each([
    '39.7392',
    ' +39.7392 ',
    '39,7392',
    '39.7392°',
    '39.7392° N',
    '39.7392 north',
    '39°44′21.1″N',
    `39°44'21.1"N`,
    `39º 44’ 21,1” n`,
    "39°44'21.1''",
    'N39 44.352',
    "N 39° 44.352'",
    '39 44 21.1',
    '39:44:21.1',
    '39-44-21.1N',
    'Lat: 39.7392',
    '39.7392,',
    '\u200e３９.７３９２\u00a0',
  ])('reads the latitude %j', (text) => {
    expect(readCoordinate(text, 'lat').value).toBeCloseTo(39.7392, 4);
  });

  it.each([
    '-104.9903',
    '−104.9903',
    '–104.9903',
    '- 104.9903',
    '-104,9903',
    '104.9903W',
    '-104.9903 W',
    'W104 59.418',
    '-104 59 25.1',
    '104°59′25.1″W',
  ])('reads the longitude %j', (text) => {
    expect(readCoordinate(text, 'lon').value).toBeCloseTo(-104.9903, 4);
  });

  it.each([
    ['-0 30', -0.5],
    ['-0', 0],
    ['.5', 0.5],
    [',5', 0.5],
    ['40.', 40],
    ['90', 90],
    ['90S', -90],
  ])('reads %j as %d', (text, value) => {
    expect(readCoordinate(text, 'lat')).toEqual({ value });
  });

  it.each([
    ['  ', 'lat', 'empty'],
    ['104W', 'lat', 'otherAxis'],
    ['39N', 'lon', 'otherAxis'],
    ['90.0001', 'lat', 'range'],
    ['90 0 1', 'lat', 'range'],
    ['-180.1', 'lon', 'range'],
    ['39 60', 'lat', 'sixty'],
    ['39 44 60', 'lat', 'sixty'],
    ['-39N', 'lat', 'twoSigns'],
    ['N39S', 'lat', 'unreadable'],
    ['39.5 30', 'lat', 'unreadable'],
    ['39.7.3', 'lat', 'unreadable'],
    ['1e1', 'lat', 'unreadable'],
    ['0x10', 'lat', 'unreadable'],
    ['Infinity', 'lon', 'unreadable'],
    ['-', 'lon', 'unreadable'],
    ['39°21″', 'lat', 'unreadable'],
    [`39.7${'0'.repeat(200)} and more`, 'lat', 'unreadable'],
  ])('refuses %j as a %s: %s', (text, axis, fault) => {
    expect(readCoordinate(text, axis)).toEqual({ fault });
  });

  it('gives a fault or a value within the limit for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789 .,-°\'"NSEW') });
    fc.assert(
      fc.property(text, (typed) => {
        const reading = readCoordinate(typed, 'lat');
        return 'fault' in reading || Math.abs(reading.value) <= 90;
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('splitPair', () => {
  const read = (text) => {
    const pair = splitPair(text);
    return pair && [readCoordinate(pair.lat, 'lat').value, readCoordinate(pair.lon, 'lon').value];
  };

  it.each([
    '39.7392, -104.9903',
    '39.7392,-104.9903',
    '39.7392 −104.9903',
    '39.7392\t-104.9903\r\n',
    '(39.7392, -104.9903)',
    'geo:39.7392,-104.9903',
    'lat 39.7392 lon -104.9903',
    '39,7392; -104,9903',
    '39,7392, -104,9903',
    '39,7392 -104,9903',
    '39.7392° N, 104.9903° W',
    '39.7392N104.9903W',
    '39°44′21.1″N 104°59′25.1″W',
    'N39 44.352 W104 59.418',
    '39 44 21.1 -104 59 25.1',
    '104.9903W 39.7392N',
  ])('splits %j', (text) => {
    expect(read(text)).toEqual([expect.closeTo(39.7392, 4), expect.closeTo(-104.9903, 4)]);
  });

  it.each(['39,7392', '39 44', 'N39 44.352', '39 44 21 30', '1, 2, 3', '39,5,10', '39.7392, ', ''])(
    'leaves %j alone',
    (text) => expect(splitPair(text)).toBeNull(),
  );

  it('reads back any position in decimal degrees or in degrees, minutes and seconds', () => {
    const sexagesimal = (seconds, letters) => {
      const size = Math.abs(seconds);
      const [d, m, s] = [Math.floor(size / 3600), Math.floor(size / 60) % 60, size % 60];
      return `${d}°${m}′${s}″${letters[Number(seconds < 0)]}`;
    };
    const arcseconds = (limitDeg) => fc.integer({ min: -limitDeg * 3600, max: limitDeg * 3600 });
    fc.assert(
      fc.property(arcseconds(90), arcseconds(180), (lat, lon) => {
        const expected = [expect.closeTo(lat / 3600, 5), expect.closeTo(lon / 3600, 5)];
        expect(read(`${sexagesimal(lat, 'NS')} ${sexagesimal(lon, 'EW')}`)).toEqual(expected);
        expect(read(`${(lat / 3600).toFixed(6)},${(lon / 3600).toFixed(6)}`)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});
