import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { sizes } from '../../theme/tokens';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SkeletonRow } from '../ui/SkeletonRows';

interface PendingRowProps {
  page: UseQueryResult;
  skeleton?: ReactNode;
}

/** Stands in for a row whose page is loading, or has failed to load. */
export function PendingRow({ page, skeleton = <SkeletonRow /> }: PendingRowProps): ReactNode {
  if (!page.isError) return skeleton;
  return (
    <ListRow
      title="Retry"
      subtitle="This couldn’t be loaded"
      leading={<IconTile icon={RotateCw} size={sizes.rowArtwork} tone="neutral" />}
      onPress={() => void page.refetch()}
    />
  );
}
