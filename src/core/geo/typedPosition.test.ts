import { readAltitude } from './typedAltitude';
import { readPosition } from './typedPosition';

describe('readAltitude', () => {
  it.each([
    ['35,000', 'ft', 10668],
    ['35\u202f000', 'ft', 10668],
    ['35000 ft', 'm', 10668],
    ['35,000′', 'm', 10668],
    ['1,609.5', 'm', 1609.5],
    ['1609,5', 'm', 1609.5],
    ['123.456', 'm', 123.456],
    ['100 metres', 'ft', 100],
    ['10.668 km', 'ft', 10668],
    ['', 'm', 0],
    ['-0', 'm', 0],
    ['15000', 'm', 15000],
    ['49,213', 'ft', 15000],
  ])('reads %j with the picker on %s as %d m', (text, unit, metres) => {
    expect(readAltitude(text, unit).value).toBeCloseTo(metres, 6);
  });

  it.each([
    ['-5', 'm', 'negative'],
    ['−0.1', 'ft', 'negative'],
    ['15000.1', 'm', 'tooHigh'],
    ['35,000', 'm', 'tooHigh'],
    ['49214', 'ft', 'tooHigh'],
    ['35.000', 'ft', 'ambiguous'],
    ['10,668 km', 'm', 'tooHigh'],
    ['1,2,3', 'm', 'unreadable'],
    ['1 2', 'm', 'unreadable'],
    ['1e3', 'm', 'unreadable'],
    ['5 miles', 'm', 'unreadable'],
  ])('refuses %j in %s: %s', (text, unit, fault) => {
    expect(readAltitude(text, unit)).toEqual({ fault });
  });
});

describe('readPosition', () => {
  const typed = { lat: '1', lon: '2', altitude: '1,000', unit: 'ft', altitudeRef: 'msl' };

  it.each(['lat', 'lon'])('takes a pair in the %s field over the other field', (field) => {
    expect(readPosition({ ...typed, [field]: '39.5, -105.25' })).toEqual({
      position: { lat: 39.5, lon: -105.25, altitudeM: 304.8, altitudeRef: 'msl' },
      faults: {},
    });
  });

  it('names every fault at once, and gives no position', () => {
    expect(readPosition({ ...typed, lat: '104W', lon: '', altitude: '-5' })).toEqual({
      position: null,
      faults: { lat: 'otherAxis', lon: 'empty', altitude: 'negative' },
    });
  });
});
