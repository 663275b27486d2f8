import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../components/ui/Icon';
import { ScalePressable } from '../components/ui/ScalePressable';
import { Text } from '../components/ui/Text';
import { createThemedStyles } from '../theme/ThemeContext';
import { durationsMs, radius, sizes, spacing } from '../theme/tokens';
import { getTabRouteName, type TabName, type TabRoute } from './routes';

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: TabRoute[];
  isVisible: boolean;
}

/** Lies over the screens and slides away, so hiding it resizes no screen during a transition. */
export function TabBar({ tabs, isVisible, state, navigation, insets }: TabBarProps): ReactNode {
  const styles = useStyles();
  const height = sizes.tabBar + insets.bottom;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isVisible ? 0 : height, { duration: durationsMs.open }) }],
  }));

  function selectTab(name: TabName, index: number): void {
    // On the active tab, this event pops the stack or scrolls its first screen to the top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(getTabRouteName(name));
  }

  return (
    <Animated.View
      role="tablist"
      aria-hidden={!isVisible}
      style={[styles.bar, { height, paddingBottom: insets.bottom }, slideStyle]}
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
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.outline,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  capsule: {
    width: 34,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  activeCapsule: { backgroundColor: palette.tintStrong },
}));
