import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { openScreen } from '../../navigation/openScreen';
import type { ColorToken } from '../../theme/palettes';
import { createThemedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

const DOT_SIZE = 12;
const LOCK_BADGE_SIZE = 18;
/** Holds the longest label, so the tiles of a row are equally wide unless the text is enlarged. */
const MIN_TILE_WIDTH = 74;

export interface TileStatus {
  /** Read by screen readers after the name. */
  label: string;
  color: ColorToken;
}

interface QuickActionTileProps {
  /** Both the label and the screen that the tile opens. */
  name: 'Favorites' | 'Genres' | 'Folders' | 'Composers' | 'Servers' | 'Radio' | 'Downloads';
  icon: LucideIcon;
  /** For four tiles in a single card, whose labels would touch in one row. */
  isHalfWidth?: boolean;
  isLocked?: boolean;
  status?: TileStatus | null;
}

export function QuickActionTile({
  name,
  icon,
  isHalfWidth,
  isLocked,
  status,
}: QuickActionTileProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const stateLabel = isLocked ? 'locked' : status?.label;

  return (
    <ScalePressable
      aria-label={stateLabel ? `${name}, ${stateLabel}` : name}
      onPress={() => openScreen(name)}
      style={[styles.tile, isHalfWidth && styles.halfWidthTile]}
    >
      <View style={styles.content}>
        <View>
          <IconTile icon={icon} size={34} isRound />
          {status && !isLocked && (
            <View style={[styles.dot, { backgroundColor: palette[status.color] }]} />
          )}
          {isLocked && (
            <View style={styles.lock}>
              <Icon icon={Lock} size={11} color="textSecondary" />
            </View>
          )}
        </View>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: { flexGrow: 1, borderRadius: radius.lg, backgroundColor: palette.surface },
  halfWidthTile: { flexBasis: '50%' },
  content: {
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 9,
  },
  dot: {
    position: 'absolute',
    top: -1,
    right: -2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: radius.pill,
  },
  lock: {
    position: 'absolute',
    top: -3,
    right: -9,
    width: LOCK_BADGE_SIZE,
    height: LOCK_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
}));
