import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { restartIntoUpdate, storeApp, useOffline } from '@state/offline';
import { Notice } from '@ui/Notice';

/** Whether the browser can start the app with no connection. Nothing on a phone. */
export function OfflineStatus(): ReactElement | null {
  const { t } = useTranslation();
  const status = useOffline((offline) => offline.status);
  if (!status) return null;
  const action =
    status === 'failed'
      ? { label: t('common.retry'), onPress: storeApp }
      : status === 'updateReady'
        ? { label: t('offline.restart'), onPress: restartIntoUpdate }
        : undefined;
  return <Notice text={t(`offline.status.${status}`)} action={action} />;
}
