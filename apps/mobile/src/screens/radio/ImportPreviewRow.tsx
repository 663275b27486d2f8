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

export const ImportPreviewRow = memo(function ImportPreviewRow({
  entry,
  isChecked,
  onCheckedChange,
}: ImportPreviewRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={entry.isAlreadyAdded}
      title={entry.name}
      subtitle={entry.host}
      leading={<StationArtwork name={entry.name} size={sizes.rowArtwork} />}
      trailing={
        entry.isAlreadyAdded ? <Badge label="Already added" /> : <CheckMark isChecked={isChecked} />
      }
      onPress={() => onCheckedChange([entry], !isChecked)}
    />
  );
});
