import type { ReactNode } from 'react';
import { useCore } from '../../stores/useCore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { ADD_TO_QUEUE } from '../items/itemCommands';
import { PlayButtons, type PlayButtonsProps } from '../items/PlayButtons';
import { IconButton } from '../ui/IconButton';
import { createListAction } from './CollectionMenu';

/** Play, Shuffle and Add to queue. They are absent for an empty `list`. */
export function CollectionButtons({
  list,
  onPlay,
}: Pick<PlayButtonsProps, 'list' | 'onPlay'>): ReactNode {
  const core = useCore();
  const styles = useStyles();
  if (list.itemCount === 0) return null;
  return (
    <PlayButtons list={list} onPlay={onPlay}>
      <IconButton
        {...createListAction(core, list, ADD_TO_QUEUE)}
        size={20}
        color="accentText"
        style={styles.queueButton}
      />
    </PlayButtons>
  );
}

const useStyles = createThemedStyles((palette) => ({
  queueButton: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.surface },
}));
