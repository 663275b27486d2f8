import type { DownloadSection, ListedDownload, ListedKeepRule } from '@linnet/core/transfers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDownloadQuery } from '../../components/downloads/useDownloadQuery';
import { PAGE_SIZE } from '../../stores/paging';
import { useCore } from '../../stores/useCore';

/** A long queue would otherwise push the other sections out of reach. */
const PREVIEW_COUNT = 3;

export type DownloadsBySection = Record<DownloadSection, ListedDownload[]> & {
  rules: ListedKeepRule[];
};

interface DownloadSections {
  query: UseQueryResult<DownloadsBySection>;
  loadMore: (section: DownloadSection) => void;
}

/** Loads the start of each section. */
export function useDownloadSections(): DownloadSections {
  const { downloads, keepRules } = useCore();
  const [limits, setLimits] = useState({
    active: PREVIEW_COUNT,
    failed: PREVIEW_COUNT,
    single: PAGE_SIZE,
  });
  const loadSection = (section: DownloadSection): Promise<ListedDownload[]> =>
    downloads.listDownloads(section, { offset: 0, limit: limits[section] });
  const query = useDownloadQuery({
    key: ['downloads', limits],
    topics: ['downloads'],
    async load() {
      const [active, failed, single, rules] = await Promise.all([
        loadSection('active'),
        loadSection('failed'),
        loadSection('single'),
        keepRules.listRules(),
      ]);
      return { active, failed, single, rules };
    },
  });

  function loadMore(section: DownloadSection): void {
    if (query.data?.[section].length === limits[section])
      setLimits({ ...limits, [section]: limits[section] + PAGE_SIZE });
  }
  return { query, loadMore };
}
