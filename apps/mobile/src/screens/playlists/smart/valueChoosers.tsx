import {
  MAX_NAMES_PER_CONDITION,
  type NameField,
  type RuleDirectory,
} from '@linnet/core/playlists';
import { createSearchKey } from '@linnet/core/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork } from '../../../components/Artwork';
import { Button } from '../../../components/ui/Button';
import { CheckMark } from '../../../components/ui/CheckMark';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useOverlay } from '../../../components/ui/useOverlay';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { openOverlay } from '../../../stores/overlayStore';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';
import { radius, spacing } from '../../../theme/tokens';
import { ChoiceList } from './ChoiceList';
import type { ConditionDraft } from './ruleDrafts';
import { RULE_FIELDS } from './ruleFields';
import { getDirectoryLabel } from './ruleLabels';

const ICON_SIZE = 40;

interface NameSheetProps {
  field: NameField;
  initialNames: string[];
  onChange: (names: string[]) => void;
}

function NameSheet({ field, initialNames, onChange }: NameSheetProps): ReactNode {
  const { playlists } = useCore();
  const { close } = useOverlay();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [names, setNames] = useState(initialNames);
  const { label, icon } = RULE_FIELDS[field];
  const query = useCoreQuery({
    key: ['nameChoices', field, initialNames],
    topics: ['tracks'],
    // The chosen names come first, so one that has left the library can still be unchecked.
    load: async () => [
      ...initialNames.map((name) => ({ name, searchKey: createSearchKey([name]) })),
      ...(await playlists.listNameChoices(field)).filter(
        ({ name }) => !initialNames.includes(name),
      ),
    ],
  });

  function toggleName(name: string): void {
    const newNames = names.includes(name)
      ? names.filter((other) => other !== name)
      : [...names, name];
    if (newNames.length > MAX_NAMES_PER_CONDITION) {
      showToast(`One rule holds up to ${MAX_NAMES_PER_CONDITION} names.`, { tone: 'info' });
      return;
    }
    setNames(newNames);
    onChange(newNames);
  }

  return (
    <Sheet title={`${label}s`} isTall>
      <ChoiceList
        field={field}
        query={query}
        renderChoice={({ name }) => (
          <ListRow
            role="checkbox"
            aria-checked={names.includes(name)}
            title={name}
            leading={
              <Artwork
                artworkPath={null}
                name={name}
                size={ICON_SIZE}
                borderRadius={radius.pill}
                placeholderIcon={icon}
              />
            }
            trailing={<CheckMark isChecked={names.includes(name)} />}
            isHighlighted={names.includes(name)}
            onPress={() => toggleName(name)}
          />
        )}
      />
      {!isKeyboardVisible && (
        <Button label="Done" variant="filled" onPress={close} style={styles.button} />
      )}
    </Sheet>
  );
}

function DirectorySheet({ onChoose }: { onChoose: (directory: RuleDirectory) => void }): ReactNode {
  const { playlists } = useCore();
  const { close } = useOverlay();
  const query = useCoreQuery({
    key: ['directoryChoices'],
    topics: ['tracks'],
    load: playlists.listDirectoryChoices,
  });

  function renderDirectory({ sourceId, sourceName, path }: RuleDirectory): ReactNode {
    const ancestorNames = [sourceName, ...path.split('/').slice(0, -1)];
    return (
      <ListRow
        title={getDirectoryLabel({ sourceId, sourceName, path })}
        subtitle={path === '' ? undefined : ancestorNames.join(' / ')}
        leading={
          <IconTile
            icon={RULE_FIELDS.directory.icon}
            size={ICON_SIZE}
            tone={path === '' ? 'accent' : 'neutral'}
          />
        }
        onPress={() => {
          close();
          onChoose({ sourceId, sourceName, path });
        }}
      />
    );
  }

  return (
    <Sheet title="Folder" isTall>
      <ChoiceList field="directory" query={query} renderChoice={renderDirectory} />
    </Sheet>
  );
}

/** Opens the library's values for `condition`. Does nothing for a field whose value is typed. */
export function openValueChooser(
  { field, names }: ConditionDraft,
  onChange: (changes: Partial<ConditionDraft>) => void,
): void {
  if (field === 'directory') {
    openOverlay(<DirectorySheet onChoose={(directory) => onChange({ directory })} />);
  } else if (
    field === 'artist' ||
    field === 'genre' ||
    field === 'composer' ||
    field === 'format'
  ) {
    openOverlay(
      <NameSheet
        field={field}
        initialNames={names}
        onChange={(newNames) => onChange({ names: newNames })}
      />,
    );
  }
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.page, marginTop: spacing.md },
});
