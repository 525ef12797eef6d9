import { goBack } from '@features/shell/goBack';
import { t } from '@lib/i18n';
import { showToast } from '@state/toast';

/** Search shows nothing of the viewpoint, so after moving it the user goes back to a view. */
export function leaveSearchFor(place: string): void {
  showToast(t('viewpoint.moved', { place }));
  goBack();
}
