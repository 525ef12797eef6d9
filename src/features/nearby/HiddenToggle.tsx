import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { numberText } from '@lib/format';
import { ActionButton } from '@ui/ActionButton';

import { useShowsHidden } from './useListed';

/** Says how many landmarks the terrain hides, and shows them on a tap. */
export function HiddenToggle({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const showsHidden = useShowsHidden();
  if (count === 0) return null;
  return (
    <ActionButton
      icon={showsHidden ? 'eye-outline' : 'eye-off-outline'}
      label={t(showsHidden ? 'nearby.hideHidden' : 'nearby.showHidden', {
        value: numberText(count),
      })}
      onPress={() => useShowsHidden.setState(!showsHidden)}
    />
  );
}
