import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { allowCompass, useCompassState } from '@state/compass';
import { useViewpoint } from '@state/viewpoint';
import { Notice } from '@ui/Notice';

import type { Camera } from './cameraState';
import { openDeviceSettings } from './openDeviceSettings';

type Topic =
  | 'fallback'
  | 'cameraOff'
  | 'cameraFailed'
  | 'locationOff'
  | 'locationRough'
  | 'motionDenied'
  | 'noCompass';

/** Until the app closes: someone who chose to do without the camera need not be told each time. */
const useDismissed = create<Partial<Record<Topic, true>>>(() => ({}));

interface TopicProps {
  topic: Topic;
  action?: { label: string; onPress: () => void };
}

function TopicNotice({ topic, action }: TopicProps): ReactElement | null {
  const { t } = useTranslation();
  if (useDismissed((dismissed) => dismissed[topic])) return null;
  const onPress = (): void => useDismissed.setState({ [topic]: true });
  return (
    <Notice
      text={t(`horizon.${topic}`)}
      action={action}
      dismiss={{ label: t('horizon.dismiss'), onPress }}
    />
  );
}

function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = useViewpoint(({ location }) => location === 'denied');
  const isRough = useViewpoint((state) => state.active.mode === 'gps' && state.isRough);
  if (isDenied) return <TopicNotice topic="locationOff" />;
  const settings = { label: t('common.openSettings'), onPress: openDeviceSettings };
  return isRough ? <TopicNotice topic="locationRough" action={settings} /> : null;
}

/** What is amiss while the sensors turn the view. */
export function SensorNotices({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const needsCalibration = useCompassState((compass) => compass.needsCalibration);
  const isFallback = useCompassState((compass) => compass.isFallback);
  const settings = { label: t('common.openSettings'), onPress: openDeviceSettings };
  return (
    <>
      {needsCalibration && <Notice text={t('horizon.calibrate')} />}
      {isFallback && <TopicNotice topic="fallback" />}
      {camera.status === 'denied' && <TopicNotice topic="cameraOff" action={settings} />}
      {camera.status === 'failed' && (
        <TopicNotice
          topic="cameraFailed"
          action={{ label: t('common.retry'), onPress: camera.retry }}
        />
      )}
      <LocationNotice />
    </>
  );
}

/** Why the sensors don't turn the view. */
export function CompassNotice(): ReactElement {
  const { t } = useTranslation();
  const status = useCompassState((compass) => compass.status);
  const allow = { label: t('horizon.allowMotion'), onPress: () => void allowCompass() };
  return (
    <>
      {status === 'needsTap' ? (
        <Notice text={t('horizon.motionNeedsTap')} action={allow} />
      ) : (
        <TopicNotice topic={status === 'denied' ? 'motionDenied' : 'noCompass'} />
      )}
      <LocationNotice />
    </>
  );
}
