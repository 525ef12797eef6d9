import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@ui/Notice';

export function DataFailure(props: { reason: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      text={t('shell.dataFailed', { reason: props.reason })}
      action={{ label: t('common.retry'), onPress: props.onRetry }}
    />
  );
}
