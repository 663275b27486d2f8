import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** At most two icon buttons. */
  actions?: ReactNode;
  /** The number of buttons that `actions` needs room for. */
  actionCount?: 1 | 2;
  children: ReactNode;
}

/** A pushed screen with a back button and a centered title. It shrinks above the keyboard. */
export function Screen({ title, actions, actionCount = 2, children }: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const sideWidth = (actions ? actionCount : 1) * sizes.touchTarget;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={[styles.side, { flexBasis: sideWidth }]}>
          <IconButton
            icon={ChevronLeft}
            size={26}
            label="Back"
            onPress={() => navigation.goBack()}
          />
        </View>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <View style={[styles.side, styles.actions, { flexBasis: sideWidth }]}>{actions}</View>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flexGrow: 1, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
