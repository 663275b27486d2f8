import type { LucideIcon } from 'lucide-react-native';
import ListMusic from 'lucide-react-native/icons/list-music';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Moon from 'lucide-react-native/icons/moon';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { openOverlay } from '../../../stores/overlayStore';
import { useSettings } from '../../../stores/useSettings';
import { spacing } from '../../../theme/tokens';
import { SoundSheet } from '../../sound/SoundSheet';
import { QueueSheet } from '../queue/QueueSheet';
import { SleepTimerSheet } from '../sleepTimer/SleepTimerSheet';
import { useSleepTimerLabel } from '../sleepTimer/useSleepTimerLabel';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  /** Shown in place of `label`. */
  value?: string | null;
  isActive?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, value, isActive, onPress }: ToolbarButtonProps): ReactNode {
  const color = isActive ? 'accentText' : 'textSecondary';
  return (
    <ScalePressable
      aria-label={value ? `${label}, ${value}` : label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color} isTabular numberOfLines={1}>
        {value ?? label}
      </Text>
    </ScalePressable>
  );
}

function SleepTimerButton(): ReactNode {
  const timerLabel = useSleepTimerLabel();
  return (
    <ToolbarButton
      icon={Moon}
      label="Sleep timer"
      value={timerLabel}
      isActive={timerLabel !== null}
      onPress={() => openOverlay(<SleepTimerSheet />)}
    />
  );
}

function SoundButton(): ReactNode {
  const isEqualizerEnabled = useSettings((settings) => settings.isEqualizerEnabled);
  return (
    <ToolbarButton
      icon={SlidersVertical}
      label="Sound"
      isActive={isEqualizerEnabled}
      onPress={() => openOverlay(<SoundSheet />)}
    />
  );
}

interface NowPlayingToolbarProps {
  isLyricsVisible: boolean;
  onToggleLyrics: () => void;
}

export function NowPlayingToolbar({
  isLyricsVisible,
  onToggleLyrics,
}: NowPlayingToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon={MessageSquareQuote}
        label="Lyrics"
        isActive={isLyricsVisible}
        onPress={onToggleLyrics}
      />
      <SoundButton />
      <SleepTimerButton />
      <ToolbarButton icon={ListMusic} label="Queue" onPress={() => openOverlay(<QueueSheet />)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginTop: spacing.sm },
  button: {
    minWidth: 64,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
