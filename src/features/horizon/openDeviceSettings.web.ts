import { t } from '@lib/i18n';
import { showToast } from '@state/toast';

/** A page cannot open the browser's settings, so it says where they are. */
export function openDeviceSettings(): void {
  showToast(t('horizon.browserSettings'));
}
