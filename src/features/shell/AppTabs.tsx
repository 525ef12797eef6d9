import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import { useIsWide } from '@ui/useIsWide';

import { TabBar } from './TabBar';

export function AppTabs(): ReactElement {
  const { colors } = useTheme();
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition,
        sceneStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
