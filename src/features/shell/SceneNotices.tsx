import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { retryScene, useScene } from '@state/scene';
import { Notice } from '@ui/Notice';

/** Why a view has few landmarks or none. */
export function SceneNotices(): ReactElement | null {
  const { t } = useTranslation();
  const failure = useScene((scene) => scene.failure);
  const outsideCoverage = useScene((scene) => scene.outsideCoverage);
  if (failure !== null) {
    return (
      <Notice
        text={t('shell.dataFailed', { reason: failure })}
        action={{ label: t('common.retry'), onPress: retryScene }}
      />
    );
  }
  return outsideCoverage ? <Notice text={t('shell.coverage')} /> : null;
}
