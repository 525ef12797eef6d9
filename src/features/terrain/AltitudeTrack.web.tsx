import type { ReactElement } from 'react';

import { OVERLAY, TOUCH_TARGET } from '@ui/theme';

import type { TrackProps } from './AltitudeTrack';

/** The slider package's browser version takes no keys and reports no value to a screen reader. */
export function AltitudeTrack({ label, valueText, onChange, ...range }: TrackProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: TOUCH_TARGET, margin: 0, accentColor: OVERLAY.accent, colorScheme: 'dark' }}
    />
  );
}
