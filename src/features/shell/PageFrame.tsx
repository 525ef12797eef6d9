import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BarButton } from '@ui/BarButton';
import { useFirstFocus } from '@ui/useFirstFocus';
import { useFocusReturn } from '@ui/useFocusReturn';

import { goBack } from './goBack';
import { SheetHost } from './SheetHost';

interface Props {
  title: string;
  children: ReactNode;
}

/** A page above the tabs: a title, a way back, and the sheets. */
export function PageFrame({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const heading = useRef<View>(null);
  useFocusReturn();
  useFirstFocus(heading);
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.elevation.level2 }]}>
      <View role="banner" style={styles.header}>
        <BarButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        <View ref={heading} accessible role="heading" tabIndex={-1} style={styles.title}>
          <Text variant="titleLarge">{title}</Text>
        </View>
      </View>
      <View role="main" tabIndex={-1} style={[styles.fill, { backgroundColor: colors.background }]}>
        {children}
        <SheetHost />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4 },
  title: { flex: 1 },
});
