import { isQueueShuffled } from '@linnet/core/playback';
import type { RepeatMode } from '@linnet/core/settings';
import type { LucideIcon } from 'lucide-react-native';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { useCore } from '../../../stores/useCore';
import { usePlayback, useQueue } from '../../../stores/usePlayback';
import { useSettings } from '../../../stores/useSettings';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { PlayPauseButton } from '../PlayPauseButton';
import { JumpButton } from './JumpButton';

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

interface ModeButtonProps {
  icon: LucideIcon;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

/** The disc marks the active state for users who cannot tell the two colors apart. */
function ModeButton({ isActive, ...buttonProps }: ModeButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <IconButton
      size={20}
      color={isActive ? 'accentText' : 'textSecondary'}
      style={isActive && styles.activeMode}
      {...buttonProps}
    />
  );
}

/** A long recording has jump buttons here, and Previous and Next in `RecordingBar`. */
export function TransportControls(): ReactNode {
  const { playback } = useCore();
  const styles = useStyles();
  const isShuffled = useQueue(isQueueShuffled);
  const repeatMode = useSettings((settings) => settings.repeat);
  const isLong = usePlayback((state) => state.recording.isLong);
  const skipProps = { size: 30, isFilled: true, style: styles.skip };

  return (
    <View style={styles.row}>
      <ModeButton
        icon={Shuffle}
        label={isShuffled ? 'Shuffle on' : 'Shuffle off'}
        isActive={isShuffled}
        onPress={() => playback.setShuffle(!isShuffled)}
      />
      {isLong ? (
        <JumpButton direction="backward" />
      ) : (
        <IconButton
          icon={SkipBack}
          label="Previous"
          onPress={playback.skipToPrevious}
          {...skipProps}
        />
      )}
      <PlayPauseButton size={66} discColor="accentText" iconColor="background" />
      {isLong ? (
        <JumpButton direction="forward" />
      ) : (
        <IconButton icon={SkipForward} label="Next" onPress={playback.skipToNext} {...skipProps} />
      )}
      <ModeButton
        icon={repeatMode === 'one' ? RepeatOne : Repeat}
        label={`Repeat ${repeatMode}`}
        isActive={repeatMode !== 'off'}
        onPress={() => playback.setRepeat(NEXT_REPEAT_MODES[repeatMode])}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
  skip: { width: 56, height: 56 },
  activeMode: { backgroundColor: palette.tintStrong },
}));
