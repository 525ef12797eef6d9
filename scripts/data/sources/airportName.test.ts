import { currentAirportName, readableAirportName } from './airportName';

it.each([
  ['MC MINNVILLE MUNI', 'McMinnville Municipal Airport'],
  ["ST MARY'S COUNTY RGNL", "St. Mary's County Regional Airport"],
  ["O'NEILL MUNI/JOHN L BAKER JR FLD", "O'Neill Municipal/John L Baker Jr Field"],
  ['MOUNTAIN HOME AFB', 'Mountain Home Air Force Base'],
  [
    'FORT WORTH NAS JRB (CARSWELL FLD)',
    'Fort Worth Naval Air Station Joint Reserve Base (Carswell Field)',
  ],
  ['LAKE IN THE HILLS', 'Lake in the Hills Airport'],
  ['EAGLE II (PVT)', 'Eagle II Airport (Private)'],
  ['21ST STREET AIRPARK', '21st Street Airpark'],
  ['NEWPORT', 'Newport Airport'],
  ['SPRINGFIELD MUNI', 'Springfield Municipal Airport'],
])('reads %s as %s', (faaName, readable) => {
  expect(readableAirportName(faaName, 'Airport')).toBe(readable);
});

it.each([
  ['Hollywood Burbank Airport', 'Bob Hope Airport'],
  ['Salina Regional Airport', 'Salina Municipal Airport'],
])('%s replaces the outdated %s', (faaName, listedName) => {
  expect(currentAirportName(faaName, listedName)).toBe(faaName);
});

it.each([
  ['General Edward Lawrence Logan International Airport', 'Logan International Airport'],
  ['Laguardia Airport', 'La Guardia Airport'],
])('%s stays %s', (faaName, listedName) => {
  expect(currentAirportName(faaName, listedName)).toBe(listedName);
});
