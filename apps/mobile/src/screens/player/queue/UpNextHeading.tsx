import { listUpcomingEntries, type OfflineCoverage } from '@linnet/core/playback';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatTotalDuration } from '../../../messages/formatValues';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';
import { useQueue } from '../../../stores/usePlayback';
import { sizes, spacing } from '../../../theme/tokens';

function describeCoverage({ durationMs, reachesQueueEnd }: OfflineCoverage): string {
  if (reachesQueueEnd) return 'Everything up next is on this phone';
  if (durationMs === 0) return 'What’s next needs a connection';
  return `Next ${formatTotalDuration(durationMs)} are on this phone`;
}

function CoverageLine(): ReactNode {
  const { playback } = useCore();
  const upcomingEntries = listUpcomingEntries(useQueue((queue) => queue));
  const coverage = useCoreQuery({
    key: ['offlineCoverage', upcomingEntries.map(({ entryId }) => entryId)],
    topics: ['tracks'],
    load: playback.getOfflineCoverage,
  }).data;
  if (!coverage) return null;

  const hasCoverage = coverage.durationMs > 0;
  const color = hasCoverage ? 'accentText' : 'textSecondary';
  return (
    <View style={styles.coverage}>
      <Icon icon={hasCoverage ? CircleArrowDown : Cloud} size={14} color={color} />
      <Text variant="secondary" color={color} numberOfLines={1} style={styles.coverageText}>
        {describeCoverage(coverage)}
      </Text>
    </View>
  );
}

/** Has the height of a row, because it is one of the list's rows. */
export function UpNextHeading(): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="bodyStrong">
        Up next
      </Text>
      <CoverageLine />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    height: sizes.row,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
  },
  coverage: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  coverageText: { flexShrink: 1 },
});
