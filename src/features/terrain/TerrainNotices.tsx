import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataFailure } from '@features/shell/DataFailure';
import { SceneNotices } from '@features/shell/SceneNotices';
import { useFlight } from '@state/flight';
import { retryLandscape, useLandscape } from '@state/landscape';
import { retryScene, useScene } from '@state/scene';
import { Notice } from '@ui/Notice';

/** A shorter wait would only flash. */
const PATIENCE_MS = 400;

function Waiting(): ReactElement | null {
  const { t } = useTranslation();
  const [isLong, setLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLong(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLong ? <Notice text={t('terrain.loading')} /> : null;
}

function retry(): void {
  retryScene();
  retryLandscape();
}

export function TerrainNotices(): ReactElement {
  const isWaiting = useFlight((flight) => flight.isWaiting);
  const reason = useLandscape((state) => state.failure);
  const hasSceneFailed = useScene((scene) => scene.status === 'failed');
  // The mesh reaches farther than the scene, so it can meet a damaged file that the scene does not.
  if (reason && !hasSceneFailed) return <DataFailure reason={reason} onRetry={retry} />;
  return isWaiting && !hasSceneFailed ? <Waiting /> : <SceneNotices />;
}
