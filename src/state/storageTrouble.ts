import type { RecordFault } from '@core/saved/envelope';
import { NewerRecordError } from '@data/storage/shelf';
import { t } from '@lib/i18n';

import { showToast } from './toast';

type Subject = 'settings' | 'viewpoint';

export function writeFailureText(error: unknown): string {
  return t(error instanceof NewerRecordError ? 'saved.storage.newer' : 'saved.storage.refused');
}

export function reportUnread(subject: Subject, fault: RecordFault | 'failed'): void {
  showToast(t(`saved.storage.unread.${fault}`, { subject: t(`saved.storage.${subject}`) }));
}

export function reportUnwritten(error: unknown): void {
  showToast(t('saved.storage.notKept', { reason: writeFailureText(error) }));
}
