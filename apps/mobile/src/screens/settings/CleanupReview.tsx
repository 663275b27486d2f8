import {
  predictCleanup,
  type CleanupResult,
  type CleanupWarnings,
  type MissingTrackCounts,
} from '@linnet/core/scanner';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { Text } from '../../components/ui/Text';
import { formatCount, formatInteger } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { useGrowingList } from '../../stores/useGrowingList';
import { useSettings } from '../../stores/useSettings';
import { spacing } from '../../theme/tokens';
import { MissingTrackRow } from './MissingTrackRow';
import { ProtectionSwitch } from './ProtectionSwitch';

function getWarningMessages({ emptyRootNames, uncheckedSourceNames }: CleanupWarnings): string[] {
  return [
    ...emptyRootNames.map(
      (name) =>
        `Every song in “${name}” is missing. If its drive or share is only disconnected, connect it before you clean up.`,
    ),
    ...uncheckedSourceNames.map(
      (name) => `“${name}” couldn’t be reached, so its songs weren’t checked.`,
    ),
  ];
}

function confirmProtectedRemoval(protectedCount: number): Promise<boolean> {
  return requestConfirmation({
    title: 'Remove favorites and playlist songs?',
    message: `${formatCount(protectedCount, 'song')} will also leave your favorites and playlists. This can’t be undone.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
}

interface CleanupReviewProps {
  warnings: CleanupWarnings;
  onFinish: (result: CleanupResult) => void;
}

/** Shows which missing tracks a cleanup will remove and keep. */
export function CleanupReview({ warnings, onFinish }: CleanupReviewProps): ReactNode {
  const { cleanup } = useCore();
  const navigation = useNavigation();
  const protectOnCleanup = useSettings((settings) => settings.protectOnCleanup);
  const removal = useMutation({ mutationFn: cleanup.removeMissingTracks, onSuccess: onFinish });
  const { query, loadMore } = useGrowingList({
    key: ['missingTracks'],
    topics: ['tracks'],
    loadRows: cleanup.listMissingTracks,
    loadTotals: cleanup.countMissingTracks,
  });
  async function startRemoval({ protectedCount }: MissingTrackCounts): Promise<void> {
    if (protectOnCleanup || protectedCount === 0 || (await confirmProtectedRemoval(protectedCount)))
      removal.mutate({ protectOnCleanup });
  }

  const notices = getWarningMessages(warnings).map((message) => (
    <Notice key={message} icon={TriangleAlert} tone="error" message={message} />
  ));

  return (
    <QueryView query={query}>
      {({ rows, totals }) => {
        if (totals.missingCount === 0 && !removal.isPending) {
          return (
            <EmptyState
              icon={Check}
              title="Nothing to clean up"
              message="No song in your library is missing its file."
            >
              {notices}
              <Button label="Done" variant="filled" onPress={() => navigation.goBack()} />
            </EmptyState>
          );
        }
        const { removedCount, keptCount } = predictCleanup(totals, protectOnCleanup);
        return (
          <>
            <FlatList
              data={rows}
              renderItem={({ item }) => <MissingTrackRow track={item} />}
              onEndReached={loadMore}
              contentContainerStyle={styles.page}
              ListHeaderComponent={
                <View style={styles.header}>
                  <View>
                    <Text role="heading" variant="hero">
                      {formatCount(totals.missingCount, 'missing song')}
                    </Text>
                    <Text color="textSecondary">{`${formatInteger(removedCount)} to remove, ${formatInteger(keptCount)} to keep`}</Text>
                  </View>
                  {notices}
                  <Card>
                    <ProtectionSwitch />
                  </Card>
                </View>
              }
            />
            <ScreenFooter>
              <Button
                label="Clean up"
                variant="filled"
                size="large"
                isBusy={removal.isPending}
                onPress={() => void startRemoval(totals)}
              />
            </ScreenFooter>
          </>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
