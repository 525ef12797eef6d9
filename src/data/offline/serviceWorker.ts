import type { AppCopy } from './appCopy';

/** A phone's app is installed whole. */
export const appCopy: AppCopy | null = null;
