import type { PreviewEntry } from '@linnet/core/radio';
import { memo, type ReactNode } from 'react';
import { StationArtwork } from '../../components/items/StationArtwork';
import { Badge } from '../../components/ui/Badge';
import { CheckMark } from '../../components/ui/CheckMark';
import { ListRow } from '../../components/ui/ListRow';
import { sizes } from '../../theme/tokens';

interface ImportPreviewRowProps {
  entry: PreviewEntry;
  isChecked: boolean;
  onCheckedChange: (entries: PreviewEntry[], isChecked: boolean) => void;
}

/** A checked entry is added, or renames its saved station. */
export function isCheckable(entry: PreviewEntry): boolean {
  return !entry.isAlreadyAdded || entry.previousName !== null;
}

export const ImportPreviewRow = memo(function ImportPreviewRow({
  entry,
  isChecked,
  onCheckedChange,
}: ImportPreviewRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={!isCheckable(entry)}
      title={entry.name}
      subtitle={entry.previousName === null ? entry.host : `Saved as “${entry.previousName}”`}
      leading={<StationArtwork name={entry.name} size={sizes.rowArtwork} />}
      trailing={
        isCheckable(entry) ? <CheckMark isChecked={isChecked} /> : <Badge label="Already added" />
      }
      onPress={() => onCheckedChange([entry], !isChecked)}
    />
  );
});
