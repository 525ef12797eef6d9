import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { retryScene, useScene } from '@state/scene';
import { Notice } from '@ui/Notice';

import { DataFailure } from './DataFailure';

/** Why a view has few landmarks or none. */
export function SceneNotices(): ReactElement | null {
  const { t } = useTranslation();
  const failure = useScene((scene) => scene.failure);
  const outsideCoverage = useScene((scene) => scene.outsideCoverage);
  if (failure !== null) return <DataFailure reason={failure} onRetry={retryScene} />;
  return outsideCoverage ? <Notice text={t('shell.coverage')} /> : null;
}
