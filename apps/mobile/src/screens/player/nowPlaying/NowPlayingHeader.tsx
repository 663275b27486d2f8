import type { LibraryItem } from '@linnet/core/items';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openItemMenu } from '../../../components/items/ItemMenu';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useOverlay } from '../../../components/ui/useOverlay';
import { useNativeUi } from '../../../hooks/useNativeUi';
import { useCore } from '../../../stores/useCore';
import { useQueue } from '../../../stores/usePlayback';
import { sizes, spacing } from '../../../theme/tokens';

interface NowPlayingHeaderProps {
  item: LibraryItem;
}

export function NowPlayingHeader({ item }: NowPlayingHeaderProps): ReactNode {
  const { playback } = useCore();
  const { close } = useOverlay();
  const { OutputButton } = useNativeUi();
  const contextTitle = useQueue((state) => state.contextTitle);

  function openMenu(): void {
    openItemMenu(item, [
      {
        icon: ListX,
        label: 'Stop and clear queue',
        isDestructive: true,
        onPress: playback.clearQueue,
      },
    ]);
  }

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronDown} size={26} label="Close" onPress={close} />
      <View accessible style={styles.context}>
        <Text variant="caption" isCentered>
          Playing from
        </Text>
        <Text variant="secondaryStrong" isCentered numberOfLines={1}>
          {contextTitle === '' ? 'Your queue' : contextTitle}
        </Text>
      </View>
      <OutputButton />
      <IconButton icon={Ellipsis} label="Options" onPress={openMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  // The margin balances the output button, so that the text stays centered.
  context: { flex: 1, marginLeft: sizes.touchTarget },
});
