import type { SearchResult } from '@linnet/core/home';
import type { LibraryItem } from '@linnet/core/items';
import type { ReactNode } from 'react';
import { ItemRow } from '../../components/items/ItemRow';
import { ListRow } from '../../components/ui/ListRow';
import { MenuButton } from '../../components/ui/MenuButton';
import { useCore } from '../../stores/useCore';
import { sizes } from '../../theme/tokens';
import { finishSearch, openResult, openResultMenu } from './resultActions';
import { ResultArtwork } from './ResultArtwork';
import { describeResult } from './sectionLabels';

export interface ResultProps {
  result: SearchResult;
  searchText: string;
  onPlayItem: (item: LibraryItem) => void;
}

export function ResultRow({ result, searchText, onPlayItem }: ResultProps): ReactNode {
  const core = useCore();

  function activateResult(): void {
    finishSearch(core, searchText);
    if ('item' in result) onPlayItem(result.item);
    else openResult(result);
  }

  if ('item' in result) return <ItemRow item={result.item} isSelectable onPlay={activateResult} />;
  return (
    <ListRow
      title={result.name}
      subtitle={describeResult(result)}
      leading={<ResultArtwork result={result} size={sizes.rowArtwork} />}
      buttons={<MenuButton name={result.name} onPress={() => openResultMenu(core, result)} />}
      onPress={activateResult}
    />
  );
}
