import type { ScanResult } from '@linnet/core/scanner';
import type { LegacyTagEncoding } from '@linnet/core/text';
import { useMutation } from '@tanstack/react-query';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState, type ReactNode } from 'react';
import { formatCount, formatInteger } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { LanguageRow } from '../LanguageRow';
import { Card } from '../ui/Card';
import { CardRow } from '../ui/CardRow';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 4;

type Report = ScanResult['playlists'][number];

interface PlaylistReportsProps {
  initialReports: Report[];
}

function describeFoundTracks({ foundCount, entryCount }: Report): string {
  return `${formatInteger(foundCount)} of ${formatCount(entryCount, 'song')} found`;
}

/** The playlists that a scan or import read. Picked files can be read again in another language. */
export function PlaylistReports({ initialReports }: PlaylistReportsProps): ReactNode {
  const { playlists, settings } = useCore();
  const styles = useStyles();
  const [reports, setReports] = useState(initialReports);
  const [encoding, setEncoding] = useState(settings.store.getState().legacyTagEncoding);
  const pickedReports = reports.filter((report) => 'file' in report);
  const reimport = useMutation({
    async mutationFn(newEncoding: LegacyTagEncoding) {
      for (const report of pickedReports) {
        const newReport = await playlists.reimportPlaylist(report, newEncoding);
        setReports((current) => current.map((other) => (other === report ? newReport : other)));
      }
      setEncoding(newEncoding);
    },
  });
  const footnote = [
    reports.length > MAX_ROW_COUNT &&
      `${formatInteger(reports.length - MAX_ROW_COUNT)} more in Playlists.`,
    reports.some(({ foundCount, entryCount }) => foundCount < entryCount) &&
      'Songs that weren’t found keep their place, and fill in when you add them.',
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      <Card role="group" aria-label="Playlists" style={styles.card}>
        {reports.slice(0, MAX_ROW_COUNT).map((report) => (
          <CardRow
            key={report.playlistId}
            icon={ListMusic}
            title={report.name}
            subtitle={describeFoundTracks(report)}
            onPress={() => openScreen('Playlist', { playlistId: report.playlistId })}
          />
        ))}
        {pickedReports.length > 0 && (
          <LanguageRow
            title={pickedReports.length > 1 ? 'Language of these files' : undefined}
            status={reimport.isPending ? 'Reading again…' : undefined}
            encoding={encoding}
            onChange={(newEncoding) => {
              if (!reimport.isPending) reimport.mutate(newEncoding);
            }}
          />
        )}
      </Card>
      {footnote !== '' && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { borderWidth: 1, borderColor: palette.outline },
}));
