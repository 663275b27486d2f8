import type { ScanResult } from '@linnet/core/scanner';
import { isCueSheetName } from '@linnet/core/tags';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { formatInteger } from '../messages/formatValues';
import { getErrorMessage } from '../messages/getErrorMessage';
import {
  describeUnusedFile,
  getScanDetail,
  getScanHeadline,
  isCueSheetFailure,
} from '../messages/scanMessages';
import { createThemedStyles } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { PlaylistReports } from './playlists/PlaylistReports';
import { Button } from './ui/Button';
import { IconTile } from './ui/IconTile';
import { Notice } from './ui/Notice';
import { Text } from './ui/Text';

const INITIAL_FILE_COUNT = 4;
const FILES_PER_EXPANSION = 50;

interface FileGroupProps {
  title: string;
  files: { path: string; reason?: string }[];
}

function FileGroup({ title, files }: FileGroupProps): ReactNode {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_FILE_COUNT);
  if (files.length === 0) return null;

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text
        variant="secondaryStrong"
        color="textSecondary"
      >{`${title} · ${formatInteger(files.length)}`}</Text>
      {files.slice(0, visibleCount).map(({ path, reason }, index) => (
        <View key={index}>
          <Text variant="secondaryMedium" numberOfLines={1} ellipsizeMode="middle">
            {path}
          </Text>
          {reason !== undefined && (
            <Text variant="caption" color="textSecondary">
              {reason}
            </Text>
          )}
        </View>
      ))}
      {files.length > visibleCount && (
        <Button
          label="Show more"
          size="small"
          onPress={() => setVisibleCount(visibleCount + FILES_PER_EXPANSION)}
        />
      )}
    </View>
  );
}

interface ScanSummaryProps {
  result: ScanResult;
}

/** What an import or scan added, and which files it left out. */
export function ScanSummary({ result }: ScanSummaryProps): ReactNode {
  const styles = useStyles();
  const { addedCount, attachedPaths, playlists, interruption } = result;
  const hasAdditions = addedCount > 0 || attachedPaths.length > 0 || playlists.length > 0;
  const failures = result.failures.map((failure) => ({
    ...failure,
    reason: getErrorMessage(failure.code),
  }));
  const attachments = attachedPaths.map((path) => ({ path }));
  useAnnouncement(getScanHeadline(result));
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <IconTile
          icon={hasAdditions ? Check : Info}
          tone={hasAdditions ? 'accent' : 'neutral'}
          size={48}
          isRound
        />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{getScanHeadline(result)}</Text>
          <Text variant="secondary" color="textSecondary">
            {getScanDetail(result)}
          </Text>
        </View>
      </View>
      {interruption !== null && interruption !== 'cancelled' && (
        <Notice icon={CircleAlert} tone="error" message={getErrorMessage(interruption)} />
      )}
      {playlists.length > 0 && <PlaylistReports initialReports={playlists} />}
      <FileGroup
        title="Lyrics and covers attached"
        files={attachments.filter(({ path }) => !isCueSheetName(path))}
      />
      <FileGroup
        title="CUE sheets used"
        files={attachments.filter(({ path }) => isCueSheetName(path))}
      />
      <FileGroup title="CUE sheets not used" files={failures.filter(isCueSheetFailure)} />
      <FileGroup
        title="Already in your library"
        files={result.duplicatePaths.map((path) => ({ path }))}
      />
      <FileGroup
        title="Not used"
        files={result.unusedPaths.map((path) => ({ path, reason: describeUnusedFile(path) }))}
      />
      <FileGroup title="Unsupported" files={result.unsupportedPaths.map((path) => ({ path }))} />
      <FileGroup
        title="Folders not opened"
        files={failures.filter(({ isDirectory }) => isDirectory)}
      />
      <FileGroup
        title="Unreadable"
        files={failures.filter((failure) => !failure.isDirectory && !isCueSheetFailure(failure))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: { gap: spacing.md, marginBottom: spacing.xs },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  group: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.controlBackground,
  },
}));
