import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useOverlay } from '../../../components/ui/useOverlay';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { formatCount } from '../../../messages/formatValues';
import { describeError } from '../../../messages/getErrorMessage';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { usePlayback } from '../../../stores/usePlayback';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';
import { SleepTimerStatus } from './SleepTimerStatus';

const PRESET_MINUTES = [15, 30, 45, 60];

interface DurationInputProps {
  /** Throws when `durationMinutes` is invalid. */
  onStart: (durationMinutes: number) => void;
}

function Presets({ onStart }: DurationInputProps): ReactNode {
  const { playback } = useCore();
  const { close } = useOverlay();
  const styles = useStyles();
  const isStation = usePlayback((state) => state.currentItem?.itemType === 'station');
  const { chapters, isAudiobook } = usePlayback((state) => state.recording);

  function sleepAtEndOfTrack(): void {
    playback.sleepAtEndOfTrack();
    close();
    showToast(isAudiobook ? 'Playback stops after this track' : 'Music stops after this song');
  }

  function sleepAtEndOfChapter(): void {
    playback.sleepAtEndOfChapter();
    close();
    showToast('Playback stops after this chapter');
  }

  return (
    <View style={styles.presets}>
      {PRESET_MINUTES.map((minutes) => (
        <ScalePressable
          key={minutes}
          aria-label={formatCount(minutes, 'minute')}
          onPress={() => onStart(minutes)}
          style={[styles.tile, styles.durationTile]}
        >
          <Text variant="hero">{minutes}</Text>
          <Text variant="caption" color="textSecondary">
            min
          </Text>
        </ScalePressable>
      ))}
      {chapters.length > 0 && (
        <ScalePressable onPress={sleepAtEndOfChapter} style={[styles.tile, styles.wideTile]}>
          <Text variant="bodyStrong">End of chapter</Text>
        </ScalePressable>
      )}
      <ScalePressable
        disabled={isStation}
        onPress={sleepAtEndOfTrack}
        style={[styles.tile, styles.wideTile]}
      >
        <Text variant="bodyStrong">End of current track</Text>
      </ScalePressable>
    </View>
  );
}

function CustomDurationField({ onStart }: DurationInputProps): ReactNode {
  const [minutesText, setMinutesText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(text: string): void {
    setMinutesText(text);
    setErrorMessage(null);
  }

  function submitDuration(): void {
    try {
      onStart(Number(minutesText));
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <TextField
      label="Custom minutes"
      placeholder="1 to 180"
      value={minutesText}
      errorMessage={errorMessage}
      inputMode="numeric"
      onChangeText={changeText}
      onSubmitEditing={submitDuration}
      trailing={<Button label="Start" variant="text" onPress={submitDuration} />}
    />
  );
}

export function SleepTimerSheet(): ReactNode {
  const { playback } = useCore();
  const { close } = useOverlay();
  const styles = useStyles();
  // On a small phone, only the custom field fits above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();

  function startTimer(durationMinutes: number): void {
    playback.startSleepTimer(durationMinutes);
    close();
    showToast(`Music stops in ${formatCount(durationMinutes, 'minute')}`);
  }

  return (
    <Sheet title="Sleep timer">
      <View style={styles.content}>
        {!isKeyboardVisible && (
          <>
            <SleepTimerStatus />
            <Presets onStart={startTimer} />
          </>
        )}
        <CustomDurationField onStart={startTimer} />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  durationTile: { flexGrow: 1, flexBasis: '20%', minHeight: 68 },
  wideTile: { width: '100%', minHeight: 52 },
}));
