import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { BackButton } from './BackButton';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** At most two icon buttons. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The title is centered, unless it needs the free space beside Back. */
function ScreenHeader({ title, actions }: Omit<ScreenProps, 'children'>): ReactNode {
  const [actionsWidth, setActionsWidth] = useState(sizes.touchTarget);
  return (
    <>
      <BackButton />
      <View style={[styles.spacer, { flexBasis: actionsWidth - sizes.touchTarget }]} />
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.spacer} />
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={styles.actions}
      >
        {actions}
      </View>
    </>
  );
}

/** A pushed screen with a back button and a title. */
export function Screen({ children, ...headerProps }: ScreenProps): ReactNode {
  return <ScreenFrame header={<ScreenHeader {...headerProps} />}>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({
  // A spacer gives up its whole width before the title is truncated.
  spacer: { flexGrow: 1, flexShrink: 100_000 },
  title: { flexShrink: 1 },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row' },
});
