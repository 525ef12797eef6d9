export type AppCopyStatus = 'unsupported' | 'storing' | 'stored' | 'updateReady' | 'failed';

/** The browser's stored copy of the app and its pack, which a service worker keeps. */
export interface AppCopy {
  /** Stores the app if need be, and reports each change from then on. */
  store(report: (status: AppCopyStatus) => void): Promise<void>;
  /** Moves every open window to the stored update. */
  restart(): Promise<void>;
}
