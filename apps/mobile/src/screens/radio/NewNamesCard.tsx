import type { PreviewEntry } from '@linnet/core/radio';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { formatCount } from '../../messages/formatValues';
import { spacing } from '../../theme/tokens';

interface NewNamesCardProps {
  /** The saved stations that the list names differently. */
  renamedEntries: PreviewEntry[];
  checkedEntries: ReadonlySet<PreviewEntry>;
  onCheckedChange: (entries: PreviewEntry[], isChecked: boolean) => void;
}

/** Off at first, because the saved names can be the user's own. */
export function NewNamesCard({
  renamedEntries,
  checkedEntries,
  onCheckedChange,
}: NewNamesCardProps): ReactNode {
  if (renamedEntries.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SwitchRow
        icon={PencilLine}
        title="Update names"
        subtitle={`This list renames ${formatCount(renamedEntries.length, 'saved station')}`}
        isOn={renamedEntries.every((entry) => checkedEntries.has(entry))}
        onChange={(isOn) => onCheckedChange(renamedEntries, isOn)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
