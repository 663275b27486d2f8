import { getThumbnailPath } from '@linnet/core/scanner';
import type { LucideIcon } from 'lucide-react-native';
import Music from 'lucide-react-native/icons/music';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNativeUi } from '../hooks/useNativeUi';
import { useCore } from '../stores/useCore';
import { getPlaceholderGradient } from '../theme/placeholderGradients';
import { createThemedStyles } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';
import { ArtworkEdge } from './ArtworkEdge';
import { Icon } from './ui/Icon';

/** Artwork up to this size in dp is drawn from its thumbnail. */
export const MAX_THUMBNAIL_SIZE = 200;
const MAX_ICON_SIZE = 88;
const ICON_TO_ARTWORK_RATIO = 0.38;

interface ArtworkProps {
  artworkPath: string | null;
  /** Chooses the placeholder's gradient. */
  name: string;
  size: number;
  borderRadius?: number;
  placeholderIcon?: LucideIcon;
}

export function Artwork({
  artworkPath,
  name,
  size,
  borderRadius = radius.sm,
  placeholderIcon = Music,
}: ArtworkProps): ReactNode {
  const { CoverImage, LinearGradient } = useNativeUi();
  const { fileStorage } = useCore().services;
  const styles = useStyles();
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius }]}>
      {artworkPath !== null && artworkPath !== failedPath ? (
        <CoverImage
          uri={fileStorage.getUri(
            size <= MAX_THUMBNAIL_SIZE ? getThumbnailPath(artworkPath) : artworkPath,
          )}
          size={size}
          onError={() => setFailedPath(artworkPath)}
        />
      ) : (
        <LinearGradient
          colors={[...getPlaceholderGradient(name)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.placeholder}
        >
          <Icon
            icon={placeholderIcon}
            size={Math.min(MAX_ICON_SIZE, Math.round(size * ICON_TO_ARTWORK_RATIO))}
            color="buttonText"
          />
        </LinearGradient>
      )}
      {borderRadius > 0 && <ArtworkEdge borderRadius={borderRadius} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.placeholder },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
