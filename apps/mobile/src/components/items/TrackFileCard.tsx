import type { TrackFile } from '@linnet/core/library';
import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatBytes, formatClockTime } from '../../messages/formatValues';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { joinDetails } from './itemLabels';

const SOURCE_KINDS = {
  imported: { icon: Smartphone, label: 'Imported file' },
  folder: { icon: Folder, label: 'Folder' },
  webdav: { icon: Server, label: 'Server' },
};

interface TrackFileCardProps {
  file: TrackFile;
  /** Set for the file that plays, when the track has several. */
  isInUse: boolean;
}

/** Returns null for a file that is one song. */
function describeRange({ startSample, sampleRate, durationMs }: TrackFile): string | null {
  if (startSample === null || sampleRate === null) return null;
  const startMs = (startSample * 1000) / sampleRate;
  return `CUE sheet · ${formatClockTime(startMs)} to ${formatClockTime(startMs + durationMs)} of this file`;
}

export function TrackFileCard({ file, isInUse }: TrackFileCardProps): ReactNode {
  const styles = useStyles();
  const { icon, label } = SOURCE_KINDS[file.awaitedType ?? file.sourceType];
  const absenceLabel = file.awaitedType ? 'From your backup' : `${label} removed`;
  const range = describeRange(file);
  const status = joinDetails([
    file.isSourceRemoved ? absenceLabel : file.sourceName !== '' && label,
    file.localCopyPath !== null && 'Downloaded',
  ]);

  return (
    <View accessible style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} size={36} tone={file.missing ? 'error' : 'accent'} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.sourceName || label}
          </Text>
          {status !== '' && (
            <Text variant="caption" color="textSecondary">
              {status}
            </Text>
          )}
        </View>
        {file.missing && <Badge label="File missing" tone="error" />}
        {isInUse && <Badge label="In use" tone="accent" />}
      </View>
      <Text variant="secondaryMedium" isTabular>
        {joinDetails([
          file.format,
          file.bitDepth !== null && `${file.bitDepth}-bit`,
          file.sampleRate !== null && `${file.sampleRate / 1000} kHz`,
          formatBytes(file.fileSize),
        ])}
      </Text>
      {range !== null && (
        <Text variant="caption" color="textSecondary" isTabular>
          {range}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" selectable>
        {file.path}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.xs,
    marginHorizontal: spacing.page,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  labels: { flex: 1 },
}));
