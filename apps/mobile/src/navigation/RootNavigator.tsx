import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useEffect, useState, type ReactNode } from 'react';
import { OverlayHost } from '../components/ui/OverlayHost';
import { FloatingBarsHeightContext } from '../hooks/useContentBottomPadding';
import { PLAYER_ROUTES } from '../screens/player/playerRoutes';
import { PremiumGate } from '../screens/premium/PremiumGate';
import { PREMIUM_ROUTES } from '../screens/premium/premiumRoutes';
import { RADIO_ROUTES } from '../screens/radio/radioRoutes';
import { LIBRARY_ROUTES } from '../screens/library/libraryRoutes';
import { SERVER_ROUTES } from '../screens/servers/serverRoutes';
import { SETTINGS_ROUTES } from '../screens/settings/settingsRoutes';
import { closeAllOverlays } from '../stores/overlayStore';
import { useSettings } from '../stores/useSettings';
import { PALETTES, type ColorScheme } from '../theme/palettes';
import { ThemeContext } from '../theme/ThemeContext';
import { FloatingBars } from './FloatingBars';
import { navigationRef } from './openScreen';
import type { StackParams, StackRoute } from './routes';
import { TabNavigator } from './TabNavigator';

const ROUTES: StackRoute[] = [
  { name: 'Tabs', component: TabNavigator },
  ...LIBRARY_ROUTES,
  ...PLAYER_ROUTES,
  ...PREMIUM_ROUTES,
  ...RADIO_ROUTES,
  ...SERVER_ROUTES,
  ...SETTINGS_ROUTES,
];

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const palette = PALETTES[colorScheme];
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accentText,
      background: palette.background,
      card: palette.surface,
      text: palette.textPrimary,
      border: palette.outline,
      notification: palette.errorText,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

function findRoute(routeName: string | undefined): StackRoute | undefined {
  return ROUTES.find(({ name }) => name === routeName);
}

/** After a refund, every open premium screen shows the paywall. This leaves only one of them. */
function popRepeatedPaywalls(): void {
  const routes = navigationRef.current?.getRootState()?.routes ?? [];
  const paywallCount = [...routes].reverse().findIndex(({ name }) => !findRoute(name)?.isPremium);
  if (paywallCount > 0) closeAllOverlays();
  if (paywallCount > 1) navigationRef.dispatch(StackActions.pop(paywallCount - 1));
}

export function RootNavigator(): ReactNode {
  const [routeName, setRouteName] = useState<string | undefined>('Tabs');
  const [floatingBarsHeight, setFloatingBarsHeight] = useState(0);
  const isLocked = useSettings((settings) => !settings.premium);
  const route = findRoute(routeName);
  const showsPaywall = isLocked && route?.isPremium === true;

  useEffect(() => {
    if (isLocked) popRepeatedPaywalls();
  }, [isLocked]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[use(ThemeContext)]}
      onStateChange={(state) => setRouteName(state?.routes[state.index]?.name)}
    >
      <OverlayHost>
        <FloatingBarsHeightContext value={floatingBarsHeight}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {ROUTES.map(({ name, component, isPremium }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                layout={
                  isPremium ? ({ children }) => <PremiumGate>{children}</PremiumGate> : undefined
                }
              />
            ))}
          </Stack.Navigator>
        </FloatingBarsHeightContext>
        <FloatingBars
          isAboveTabBar={routeName === 'Tabs'}
          hidesMiniPlayer={showsPaywall || route?.hidesMiniPlayer === true}
          onHeightChange={setFloatingBarsHeight}
        />
      </OverlayHost>
    </NavigationContainer>
  );
}
