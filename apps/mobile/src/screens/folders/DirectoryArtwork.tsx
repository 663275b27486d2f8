import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { EntryArtwork } from '../servers/browser/EntryArtwork';

/** A cover with `icon` in its corner, which tells a directory from a song. */
export function DirectoryArtwork({
  artworkPath,
  icon,
}: {
  artworkPath: string | null;
  icon: LucideIcon;
}): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <EntryArtwork artworkPath={artworkPath} icon={icon} tone="accent" />
      {artworkPath !== null && (
        <View style={styles.badge}>
          <Icon icon={icon} size={12} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.sm,
    backgroundColor: palette.surface,
  },
}));
