import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
} from '@react-navigation/native';
import { startTransition, use, useEffect, useState, type ReactNode } from 'react';
import { OverlayHost } from '../components/ui/OverlayHost';
import { ToastHost } from '../components/ui/ToastHost';
import { BottomBarsHeightContext } from '../hooks/useContentBottomPadding';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useOpenedFiles } from '../screens/import/useOpenedFiles';
import { closeAllOverlays } from '../stores/overlayStore';
import { useSettings } from '../stores/useSettings';
import { PALETTES, type ColorScheme } from '../theme/palettes';
import { ThemeContext } from '../theme/ThemeContext';
import { sizes } from '../theme/tokens';
import { FloatingBars } from './FloatingBars';
import { navigationRef } from './openScreen';
import { findStackRoute } from './routeTable';
import { TabNavigator } from './TabNavigator';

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

/** After a refund, every open premium screen shows the paywall. This leaves one in each stack. */
function popRepeatedPaywalls(): void {
  if (!navigationRef.isReady()) return;
  if (findStackRoute(navigationRef.getCurrentRoute()?.name)?.isPremium) closeAllOverlays();
  for (const { state: stack } of navigationRef.getRootState()?.routes ?? []) {
    const routeNames = stack?.routes.map(({ name }) => name) ?? [];
    const paywallCount = routeNames.reverse().findIndex((name) => !findStackRoute(name)?.isPremium);
    if (paywallCount > 1)
      navigationRef.dispatch({ ...StackActions.pop(paywallCount - 1), target: stack?.key });
  }
}

export function RootNavigator(): ReactNode {
  const [routeName, setRouteName] = useState<string>();
  const [floatingBarsHeight, setFloatingBarsHeight] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const isLocked = useSettings((settings) => !settings.premium);
  const isKeyboardVisible = useIsKeyboardVisible();
  const route = findStackRoute(routeName);
  const showsPaywall = isLocked && route?.isPremium === true;
  const isFullScreen = showsPaywall || route?.isFullScreen === true;
  const showsBars = !isFullScreen && !isKeyboardVisible;

  /** Every mounted screen pads its content by this height, which is not urgent. */
  function changeBarsHeight(height: number): void {
    startTransition(() => setFloatingBarsHeight(height));
  }

  useOpenedFiles(isReady);
  useEffect(() => {
    if (isLocked) popRepeatedPaywalls();
  }, [isLocked]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[use(ThemeContext)]}
      onReady={() => setIsReady(true)}
      onStateChange={() => setRouteName(navigationRef.getCurrentRoute()?.name)}
    >
      <BottomBarsHeightContext value={floatingBarsHeight + (showsBars ? sizes.tabBar : 0)}>
        <OverlayHost>
          <TabNavigator showsTabBar={showsBars} />
          <FloatingBars isAboveTabBar={showsBars} onHeightChange={changeBarsHeight} />
        </OverlayHost>
        <ToastHost isFullScreen={isFullScreen} />
      </BottomBarsHeightContext>
    </NavigationContainer>
  );
}
