import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGridLayout } from '../../components/lists/useGridLayout';
import { openNewPlaylistDialog } from '../../components/playlists/PlaylistNameDialog';
import { IconTile } from '../../components/ui/IconTile';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { openScreen } from '../../navigation/openScreen';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

interface DashedTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function DashedTile({ icon, label, onPress }: DashedTileProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} size={36} isRound />
      <Text variant="secondaryStrong" numberOfLines={1}>
        {label}
      </Text>
    </ScalePressable>
  );
}

/** The first cell of the grid. It is as high as a cover with its labels. */
export function NewPlaylistCell(): ReactNode {
  const styles = useStyles();
  const { rowHeight } = useGridLayout();
  return (
    <View style={[styles.cell, { height: rowHeight - spacing.page }]}>
      <DashedTile icon={Plus} label="New playlist" onPress={() => openNewPlaylistDialog([])} />
      <DashedTile
        icon={Sparkles}
        label="Smart playlist"
        onPress={() => openScreen('SmartPlaylistForm', { playlist: null })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: { gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textTertiary,
  },
}));
