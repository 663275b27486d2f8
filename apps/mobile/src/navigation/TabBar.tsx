import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { ScalePressable } from '../components/ui/ScalePressable';
import { Text } from '../components/ui/Text';
import { createThemedStyles } from '../theme/ThemeContext';
import { radius, sizes, spacing } from '../theme/tokens';
import type { TabRoute } from './routes';

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: TabRoute[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(name: string, index: number): void {
    // `useScrollToTop` listens for this event on the active tab.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { height: sizes.tabBar + insets.bottom, paddingBottom: insets.bottom }]}
    >
      {tabs.map(({ name, icon }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'accentText' : 'textTertiary';
        return (
          <ScalePressable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => selectTab(name, index)}
            style={styles.tab}
          >
            <View style={[styles.capsule, isActive && styles.activeCapsule]}>
              <Icon icon={icon} color={color} />
            </View>
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.outline,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  capsule: {
    width: 44,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  activeCapsule: { backgroundColor: palette.tintStrong },
}));
