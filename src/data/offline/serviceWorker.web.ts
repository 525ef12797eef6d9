import type { AppCopy, AppCopyStatus } from './appCopy';

// Missing over plain HTTP, and in some private windows.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

// Once an update takes over, the old pack is gone, so no window may carry on with the old app.
let isControlled = Boolean(workers?.controller);
workers?.addEventListener('controllerchange', () => {
  if (isControlled) location.reload();
  isControlled = true;
});

/** A worker becomes active only after it has stored every file. */
function statusOf({ active, waiting, installing }: ServiceWorkerRegistration): AppCopyStatus {
  if (active) return waiting ? 'updateReady' : 'stored';
  return waiting || (installing && installing.state !== 'redundant') ? 'storing' : 'failed';
}

export const appCopy: AppCopy | null = __DEV__
  ? null
  : {
      async store(report) {
        if (!workers) return report('unsupported');
        report(workers.controller ? 'stored' : 'storing');
        try {
          const registration = await workers.register('/sw.js');
          const update = (): void => report(statusOf(registration));
          registration.onupdatefound = () =>
            registration.installing?.addEventListener('statechange', update);
          registration.installing?.addEventListener('statechange', update);
          update();
        } catch {
          if (!workers.controller) report('failed');
        }
      },

      async restart() {
        (await workers?.getRegistration())?.waiting?.postMessage({ type: 'SKIP_WAITING' });
      },
    };
