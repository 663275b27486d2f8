import type { Core } from '@linnet/core';
import type { Track } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatBytes, formatClockTime } from '../../messages/formatValues';
import { openOverlay } from '../../stores/overlayStore';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { joinDetails } from './itemLabels';

const dateFormat = new Intl.DateTimeFormat('en-US', {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});

function describeSource({ folders, servers }: Core, track: Track): string {
  if (track.sourceType === 'imported') return 'Imported file';
  if (track.sourceType === 'folder') {
    const folder = folders.store.getState().folders.find(({ id }) => id === track.sourceId);
    return folder?.displayName ?? 'Removed folder';
  }
  const server = servers.store.getState().servers.find(({ id }) => id === track.sourceId);
  return server?.name ?? 'Removed server';
}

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

function TrackInfoSheet({ track }: { track: Track }): ReactNode {
  const core = useCore();
  return (
    <Sheet title="Track info">
      <FieldGroup
        fields={{
          Title: track.title,
          Artist: track.artist,
          Album: track.albumTitle,
          'Album artist': track.albumArtist,
          Composer: track.composer,
          Genre: track.genre,
          Year: track.year,
          Track: track.trackNo,
          Disc: track.discNo,
        }}
      />
      <FieldGroup
        fields={{
          Length: formatClockTime(track.durationMs),
          Format: track.format,
          'Sample rate': track.sampleRate === null ? null : `${track.sampleRate / 1000} kHz`,
          'Bit depth': track.bitDepth === null ? null : `${track.bitDepth}-bit`,
          Size: formatBytes(track.fileSize),
        }}
      />
      <FieldGroup
        fields={{
          Source: joinDetails([
            describeSource(core, track),
            track.localCopyPath !== null && 'Downloaded',
            track.missing && 'File missing',
          ]),
          File: track.path,
          Added: dateFormat.format(new Date(track.addedAt)),
        }}
      />
    </Sheet>
  );
}

/** Reads the track first, so that the sheet opens at its final height. */
export async function openTrackInfoSheet({ library }: Core, trackId: string): Promise<void> {
  const track = await library.getTrack(trackId);
  if (track) openOverlay(<TrackInfoSheet track={track} />);
}

const useStyles = createThemedStyles((palette) => ({
  group: {
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.controlBackground,
  },
  field: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  value: { flex: 2 },
}));
