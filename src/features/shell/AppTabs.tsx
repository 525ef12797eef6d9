import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

export function AppTabs(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
