import type { DownloadSection } from '@linnet/core/transfers';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDownloadTotals } from '../../components/downloads/useDownloadQuery';
import { Button } from '../../components/ui/Button';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { formatInteger } from '../../messages/formatValues';
import { spacing } from '../../theme/tokens';
import { DownloadCard } from './DownloadCard';
import { DownloadSectionHeader } from './DownloadSectionHeader';
import { KeepRuleCard } from './KeepRuleCard';
import { StorageSummary } from './StorageSummary';
import type { DownloadsBySection } from './useDownloadSections';
import { useKeepAwakeForDownloads } from './useKeepAwakeForDownloads';
import { WaitNotices } from './WaitNotices';

interface DownloadListProps {
  downloads: DownloadsBySection;
  onLoadMore: (section: DownloadSection) => void;
}

interface Row {
  key: string;
  content: ReactNode;
}

/** A section without rows has no header. */
function buildSection(key: string, header: ReactNode, rows: Row[]): Row[] {
  if (rows.length === 0) return [];
  return [{ key, content: <View style={styles.header}>{header}</View> }, ...rows];
}

export function DownloadList({ downloads, onLoadMore }: DownloadListProps): ReactNode {
  const paddingBottom = useContentBottomPadding();
  const { data: totals } = useDownloadTotals();
  useKeepAwakeForDownloads(downloads.active);

  function buildDownloadSection(section: DownloadSection, totalCount = 0): Row[] {
    const rows: Row[] = downloads[section].map((download) => ({
      key: `${section}-${download.id}`,
      content: <DownloadCard download={download} />,
    }));
    if (rows.length > 0 && totalCount > rows.length) {
      const label = `${formatInteger(totalCount - rows.length)} more`;
      rows.push({
        key: `${section}-more`,
        content: (
          <Button
            label={label}
            variant="text"
            size="small"
            icon={ChevronDown}
            onPress={() => onLoadMore(section)}
          />
        ),
      });
    }
    return buildSection(section, <DownloadSectionHeader section={section} />, rows);
  }

  const ruleRows = downloads.rules.map((rule) => ({
    key: `rule-${rule.id}`,
    content: <KeepRuleCard rule={rule} />,
  }));

  return (
    <FlatList
      data={[
        { key: 'storage', content: <StorageSummary /> },
        { key: 'notices', content: <WaitNotices downloads={downloads.active} /> },
        ...buildDownloadSection('active', totals?.activeCount),
        ...buildDownloadSection('failed', totals?.failedCount),
        ...buildSection('rules', <SectionHeader title="Kept on this phone" />, ruleRows),
        ...buildDownloadSection('single'),
      ]}
      renderItem={({ item }) => <>{item.content}</>}
      onEndReached={() => onLoadMore('single')}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
  header: { marginTop: spacing.sm },
});
