import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@lib/i18n';
import { ActionButton } from '@ui/ActionButton';
import { BlankState } from '@ui/BlankState';

import { AppProviders } from './AppProviders';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <View role="main" style={StyleSheet.absoluteFill}>
        <BlankState
          icon="alert-circle-outline"
          title={t('shell.crashTitle')}
          hint={`${t('shell.crashBody')}\n\n${error.message}`}
        >
          <ActionButton mode="contained" label={t('common.retry')} onPress={() => void retry()} />
        </BlankState>
      </View>
    </AppProviders>
  );
}
