import type { ReactElement } from 'react';

import { TabFrame } from '@features/shell/TabFrame';
import { useIsShown } from '@features/shell/useIsShown';
import { useCompassState } from '@state/compass';

import { CompassNotice } from './HorizonNotices';
import { LookView } from './LookView';
import { SensorView } from './SensorView';

export function HorizonScreen(): ReactElement {
  const status = useCompassState((compass) => compass.status);
  // Unmounting is what stops the camera and the sensors.
  const isShown = useIsShown();
  const isDragged = status !== 'present' && status !== 'checking';
  return (
    <TabFrame>
      {status === 'present' && isShown && <SensorView />}
      {isDragged && <LookView notice={<CompassNotice />} />}
    </TabFrame>
  );
}
