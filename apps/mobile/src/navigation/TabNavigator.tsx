import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { LIBRARY_TABS } from '../screens/library/libraryRoutes';
import { SETTINGS_TABS } from '../screens/settings/settingsRoutes';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const TABS = [...LIBRARY_TABS, ...SETTINGS_TABS];

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
