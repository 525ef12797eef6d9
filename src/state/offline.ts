import { create } from 'zustand';

import type { AppCopyStatus } from '@data/offline/appCopy';
import { appCopy } from '@data/offline/serviceWorker';
import { t } from '@lib/i18n';

import { useScene } from './scene';
import { showToast } from './toast';

/** Null on phones and in development, where there is nothing to store. */
export const useOffline = create<{ status: AppCopyStatus | null }>(() => ({
  status: appCopy && 'storing',
}));

export function storeApp(): void {
  void appCopy?.store((status) => {
    if (status === 'updateReady') showToast(t('offline.updateToast'));
    useOffline.setState({ status });
  });
}

export function restartIntoUpdate(): void {
  void appCopy?.restart();
}

/** Waits for the first scene, so that the rest of the pack does not compete with its files. */
export function storeAppAfterFirstScene(): () => void {
  const check = (): void => {
    const { status } = useScene.getState();
    if (status !== 'complete' && status !== 'failed') return;
    unsubscribe();
    storeApp();
  };
  const unsubscribe = useScene.subscribe(check);
  check();
  return unsubscribe;
}
