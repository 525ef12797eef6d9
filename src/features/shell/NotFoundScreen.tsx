import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';

import { PageFrame } from './PageFrame';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame title={t('common.appName')}>
      <BlankState icon="sign-direction" title={t('shell.notFound')} hint={t('shell.notFoundBody')}>
        <ActionButton
          mode="contained"
          label={t('shell.goHome')}
          onPress={() => router.replace('/')}
        />
      </BlankState>
    </PageFrame>
  );
}
