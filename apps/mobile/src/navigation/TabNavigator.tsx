import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement, type ReactNode } from 'react';
import { DeferredContent } from '../components/ui/DeferredContent';
import { PremiumGate } from '../screens/premium/PremiumGate';
import { getTabRouteName, type StackParams, type TabRoute } from './routes';
import { STACK_ROUTES, TAB_ROUTES } from './routeTable';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator<StackParams>();

/** A tap then commits only the navigation, and React renders the new screen in short slices. */
function renderDeferred({ children }: { children: ReactElement }): ReactElement {
  return <DeferredContent>{children}</DeferredContent>;
}

const TabStack = memo(function TabStack({ tab }: { tab: TabRoute }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderDeferred}>
      <Stack.Screen name={tab.name} component={tab.component} />
      {STACK_ROUTES.map(({ name, component, isPremium }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={isPremium ? ({ children }) => <PremiumGate>{children}</PremiumGate> : undefined}
        />
      ))}
    </Stack.Navigator>
  );
});

/** Each tab has a stack of its own, which it keeps while another tab is shown. */
export const TabNavigator = memo(function TabNavigator({
  showsTabBar,
}: {
  showsTabBar: boolean;
}): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={TAB_ROUTES} isVisible={showsTabBar} {...props} />}
    >
      {TAB_ROUTES.map((tab) => (
        <Tabs.Screen key={tab.name} name={getTabRouteName(tab.name)}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
});
