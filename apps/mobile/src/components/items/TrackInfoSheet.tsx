import type { Core } from '@linnet/core';
import { getFileUnavailability } from '@linnet/core/items';
import type { Track, TrackFile } from '@linnet/core/library';
import type { AppliedGain } from '@linnet/core/playback';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatAppliedGain } from '../../messages/formatGain';
import { formatClockTime, formatCount, formatInteger } from '../../messages/formatValues';
import { openOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Artwork } from '../Artwork';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { formatTrackNumber } from './itemLabels';
import { TrackFileCard } from './TrackFileCard';

const dateFormat = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

interface FieldGroupProps {
  /** Values by label. A field without a value is left out. */
  fields: Record<string, string | number | null>;
}

function FieldGroup({ fields }: FieldGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Object.entries(fields)
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.field}>
            <Text variant="secondary" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Text variant="secondaryMedium" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

interface TrackInfoSheetProps {
  track: Track;
  files: TrackFile[];
  gain: AppliedGain | null;
}

function TrackInfoSheet({ track, files, gain }: TrackInfoSheetProps): ReactNode {
  const styles = useStyles();
  const fileInUse = useStore(useCore().availability, (availability) =>
    files.find((file) => getFileUnavailability(file, availability) === null),
  );
  return (
    <Sheet title="Track info">
      <View style={styles.hero}>
        <Artwork artworkPath={track.artworkPath} name={track.albumTitle} size={sizes.rowArtwork} />
        <View style={styles.value}>
          <Text variant="bodyStrong" selectable>
            {track.title}
          </Text>
          <Text variant="secondary" color="textSecondary" selectable>
            {track.artist}
          </Text>
        </View>
      </View>
      <FieldGroup
        fields={{
          Album: track.albumTitle,
          'Album artist': track.albumArtist,
          Composer: track.composer,
          Genre: track.genre,
          Year: track.year,
          Track: formatTrackNumber(track),
          Disc: track.discNo,
          Length: formatClockTime(track.durationMs),
          Leveling: gain && formatAppliedGain(gain),
        }}
      />
      <FieldGroup
        fields={{
          Plays: formatInteger(track.playCount),
          'Last played': track.lastPlayedAt && dateFormat.format(new Date(track.lastPlayedAt)),
          Added: dateFormat.format(new Date(track.addedAt)),
        }}
      />
      <Text role="heading" variant="secondaryStrong" color="textSecondary" style={styles.heading}>
        {files.length === 1 ? 'File' : formatCount(files.length, 'file')}
      </Text>
      {files.map((file) => (
        <TrackFileCard
          key={file.fileId}
          file={file}
          isInUse={files.length > 1 && file === fileInUse}
        />
      ))}
    </Sheet>
  );
}

/** Reads the track first, so that the sheet opens at its final height. */
export async function openTrackInfoSheet(
  { library, playback }: Core,
  trackId: string,
): Promise<void> {
  const [track, files, gain] = await Promise.all([
    library.getTrack(trackId),
    library.listTrackFiles(trackId),
    playback.getAppliedGain(trackId),
  ]);
  if (track) openOverlay(<TrackInfoSheet track={track} files={files} gain={gain} />);
}

const useStyles = createThemedStyles((palette) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    marginBottom: spacing.lg,
  },
  group: {
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.controlBackground,
  },
  heading: { marginHorizontal: spacing.page, marginTop: spacing.xs, marginBottom: spacing.sm },
  field: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 2 },
}));
