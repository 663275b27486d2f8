import type { DownloadSection } from '@linnet/core/transfers';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { formatInteger } from '../../messages/formatValues';
import { spacing } from '../../theme/tokens';
import { DownloadCard } from './DownloadCard';
import { DownloadSectionHeader } from './DownloadSectionHeader';
import { StorageSummary } from './StorageSummary';
import { useDownloadTotals, type DownloadsBySection } from './useDownloadSections';
import { WaitNotices } from './WaitNotices';

interface DownloadListProps {
  downloads: DownloadsBySection;
  onLoadMore: (section: DownloadSection) => void;
}

interface Row {
  key: string;
  content: ReactNode;
}

export function DownloadList({ downloads, onLoadMore }: DownloadListProps): ReactNode {
  const paddingBottom = useContentBottomPadding();
  const { data: totals } = useDownloadTotals();

  function buildSection(section: DownloadSection, totalCount = 0): Row[] {
    const cards = downloads[section].map((download) => ({
      key: `${section}-${download.id}`,
      content: <DownloadCard download={download} />,
    }));
    if (cards.length === 0) return [];
    const header = (
      <View style={styles.header}>
        <DownloadSectionHeader section={section} />
      </View>
    );
    const footer = totalCount > cards.length && (
      <Button
        label={`Show ${formatInteger(totalCount - cards.length)} more`}
        variant="text"
        size="small"
        onPress={() => onLoadMore(section)}
      />
    );
    return [
      { key: `${section}-header`, content: header },
      ...cards,
      { key: `${section}-footer`, content: footer },
    ];
  }

  return (
    <FlatList
      data={[
        { key: 'storage', content: <StorageSummary /> },
        { key: 'notices', content: <WaitNotices downloads={downloads.active} /> },
        ...buildSection('active', totals?.activeCount),
        ...buildSection('failed', totals?.failedCount),
        ...buildSection('single'),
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
