import { PackError } from '@core/pack/packError';

import { t } from './i18n';

/** Why the data could not be read, in the user's language where the cause is a known one. */
export function failureReason(error: Error): string {
  if (!(error instanceof PackError)) return error.message;
  const reason = t(`shell.packFaults.${error.fault}`, { file: error.file });
  return error.detail ? `${reason} (${error.detail})` : reason;
}
