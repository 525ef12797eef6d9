import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '@lib/i18n';
import { holdCompass } from '@state/compass';
import { usePose } from '@state/pose';

import { SensorNotices } from './HorizonNotices';

jest.mock('expo-sensors', () => require('@test/phoneSensors').phoneSensors().sensors);
jest.mock(
  'expo-screen-orientation',
  () => require('@test/phoneSensors').phoneSensors().screenOrientation,
);
jest.mock('expo-location', () => require('@test/phoneSensors').phoneSensors().location);

const { Accelerometer, DeviceMotion, Magnetometer } = require('expo-sensors');

const NOTICE = /less steady/;

function sense(emit) {
  for (let frame = 0; frame < 50; frame++) {
    act(() => {
      jest.advanceTimersByTime(20);
      emit((Date.now() % 1e9) / 1000);
    });
  }
}

function senseWithoutGyroscope() {
  sense((timestamp) => {
    Magnetometer.emit({ timestamp, x: 0, y: -47, z: -21 });
    Accelerometer.emit({ timestamp, x: 0, y: -1, z: 0 });
  });
}

test('a phone that reports no rotation says so, until it does or the user dismisses it', () => {
  jest.useFakeTimers();
  render(<SensorNotices camera={{ status: 'live' }} />);
  let release = holdCompass();
  expect(screen.queryByText(NOTICE)).toBeNull();
  senseWithoutGyroscope();
  expect(usePose.getState().pose.pitchDeg).toBeCloseTo(0);
  expect(screen.getByText(NOTICE)).toBeTruthy();

  sense((timestamp) =>
    DeviceMotion.emit({ rotation: { timestamp, alpha: 0, beta: 1.5, gamma: 0 }, orientation: 0 }),
  );
  expect(screen.queryByText(NOTICE)).toBeNull();

  act(release);
  release = holdCompass();
  senseWithoutGyroscope();
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText(NOTICE)).toBeNull();
  act(release);
});
