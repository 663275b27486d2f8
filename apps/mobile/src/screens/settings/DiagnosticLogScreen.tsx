import { formatLogEntries, type LogEntry } from '@linnet/core/context';
import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { Screen } from '../../components/ui/Screen';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { Text } from '../../components/ui/Text';
import { useNativeUi } from '../../hooks/useNativeUi';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';

interface LogEntryCardProps {
  entry: LogEntry;
}

function LogEntryCard({ entry }: LogEntryCardProps): ReactNode {
  return (
    <Card style={styles.entry}>
      <Text variant="caption" color="textSecondary" isTabular>
        {new Date(entry.time).toLocaleString()}
      </Text>
      <Text variant="secondary" selectable>
        {entry.message}
      </Text>
    </Card>
  );
}

export function DiagnosticLogScreen(): ReactNode {
  const { log, services } = useCore();
  const { shareText } = useNativeUi();
  const { entries } = useStore(log.store);

  function shareLog(): void {
    const { appVersion, buildNumber, operatingSystem } = services.deviceInfo;
    const heading = `Linnet ${appVersion} (${buildNumber}), ${operatingSystem}`;
    shareText('Linnet log', `${heading}\n${formatLogEntries(entries)}`).catch(showErrorToast);
  }

  async function requestClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the log?',
      message: 'Its entries will be deleted from this phone.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) log.clearEntries();
  }

  if (entries.length === 0) {
    return (
      <Screen title="Problem log">
        <EmptyState
          icon={Activity}
          title="Nothing to report"
          message="When a song, scan or server fails, the details appear here for you to share."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Problem log"
      actions={
        <IconButton
          icon={Trash}
          size={20}
          label="Clear log"
          onPress={() => void requestClearing()}
        />
      }
    >
      <FlatList
        data={[...entries].reverse()}
        renderItem={({ item }) => <LogEntryCard entry={item} />}
        contentContainerStyle={styles.list}
      />
      <ScreenFooter>
        <Text variant="secondary" color="textSecondary" isCentered>
          The log can name your servers and files, but never a password. It leaves this phone only
          when you share it.
        </Text>
        <Button label="Share log" icon={Share} variant="filled" size="large" onPress={shareLog} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  entry: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
