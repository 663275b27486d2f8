import type { PlayableList } from '@linnet/core/items';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export interface PlayButtonsProps {
  list: PlayableList;
  /** Shown at the end of a compact row, or below it when it does not fit. Without it, the pills fill the width. */
  caption?: string;
  /** Replaces `playback.playList`. */
  onPlay?: (options: { isShuffled: boolean }) => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** The Play and Shuffle pills above a list. */
export function PlayButtons({ list, caption, onPlay, children }: PlayButtonsProps): ReactNode {
  const { playback } = useCore();
  const playList = onPlay ?? ((options) => playback.playList(list, options));
  const isCompact = caption !== undefined;
  const pillProps = {
    size: isCompact ? 'small' : 'medium',
    style: isCompact ? undefined : styles.widePill,
    isDisabled: list.itemCount === 0,
  } as const;

  return (
    <View style={styles.row}>
      <Button
        {...pillProps}
        style={!isCompact && styles.playPill}
        label="Play"
        icon={Play}
        isIconFilled
        variant="filled"
        accessibilityLabel="Play all"
        onPress={() => playList({ isShuffled: false })}
      />
      {/* With large text these wrap together, so no button is left alone on a line. */}
      <View style={styles.group}>
        <Button
          {...pillProps}
          label="Shuffle"
          icon={Shuffle}
          accessibilityLabel="Shuffle all"
          onPress={() => playList({ isShuffled: true })}
        />
        {children}
      </View>
      {isCompact && (
        <Text variant="secondary" color="textSecondary" isTabular>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  group: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  widePill: { flexGrow: 1 },
  playPill: { flexGrow: 4 },
});
