import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { OVERLAY, TOUCH_TARGET } from '@ui/theme';

export interface TrackProps {
  label: string;
  value: number;
  valueText: string;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function AltitudeTrack({
  label,
  value,
  valueText,
  max,
  step,
  onChange,
}: TrackProps): ReactElement {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={OVERLAY.accent}
      maximumTrackTintColor={OVERLAY.quietText}
      thumbTintColor={OVERLAY.accent}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
