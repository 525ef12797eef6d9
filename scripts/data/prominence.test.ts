import { prominences } from './prominence';

function place(name, kind, fields = {}) {
  return {
    id: name,
    name,
    kind,
    lat: 39,
    lon: -105,
    elevationM: null,
    heightM: null,
    standing: {},
    ...fields,
  };
}

/** The names, most prominent first, on a plateau at 1,500 m. */
function ordered(places) {
  const scores = prominences(places, () => 1500);
  expect(new Set(scores).size).toBe(places.length);
  return places
    .map(({ name }, index) => ({ name, score: scores[index] }))
    .sort((a, b) => b.score - a.score)
    .map(({ name }) => name);
}

describe('prominences', () => {
  it('puts a lone mountain before the higher shoulder of another, and a knoll last', () => {
    const peaks = [
      place('Knoll', 'peak', { lat: 42, elevationM: 1540 }),
      place('Shoulder', 'peak', { lat: 39.005, elevationM: 3900 }),
      place('Lone', 'peak', { lat: 40, elevationM: 3000 }),
      place('Highest', 'peak', { elevationM: 4000 }),
    ];
    expect(ordered(peaks)).toEqual(['Highest', 'Lone', 'Shoulder', 'Knoll']);
  });

  it('puts a famous mountain before the slightly higher bump on its top', () => {
    const peaks = [
      place('Bump', 'peak', { lat: 39.002, elevationM: 3010 }),
      place('Famous', 'peak', { elevationM: 3000, standing: { fame: 1 } }),
    ];
    expect(ordered(peaks)).toEqual(['Famous', 'Bump']);
  });

  it('puts a town that stands alone before a larger suburb', () => {
    const towns = [
      place('Hamlet', 'city'),
      place('Village', 'city', { standing: { recognised: 1 } }),
      place('Suburb', 'city', { lat: 39.05, standing: { population: 80_000 } }),
      place('Alone', 'city', { lat: 41, standing: { population: 40_000 } }),
      place('City', 'city', { standing: { population: 700_000 } }),
    ];
    expect(ordered(towns)).toEqual(['City', 'Alone', 'Suburb', 'Village', 'Hamlet']);
  });

  it('puts subdivisions, mobile-home parks, stock ponds and private strips below all else', () => {
    const score = (...fields) => prominences([place(...fields)], () => 0)[0];
    const bottom = [
      score('Willow Estates', 'city'),
      score('Shady Mobile Home Park', 'city'),
      score('Jones Tank', 'lake'),
      score('Smith Reservoir Number 2', 'lake'),
      score('Flying V Airport', 'airport', { standing: { airportClass: 0, runwayM: 900 } }),
    ];
    const humble = [score('Midway', 'city'), score('Mill Pond', 'lake'), score('Bump', 'peak')];
    expect(Math.max(...bottom)).toBeLessThan(Math.min(...humble));
  });
});
