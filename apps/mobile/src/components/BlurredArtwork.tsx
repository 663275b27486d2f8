import { getThumbnailPath } from '@linnet/core/scanner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNativeUi } from '../hooks/useNativeUi';
import { useCore } from '../stores/useCore';
import { getPlaceholderGradient } from '../theme/placeholderGradients';

interface BlurredArtworkProps {
  artworkPath: string | null;
  /** Chooses the gradient that replaces missing artwork. */
  name: string;
  blurRadius: number;
}

/** Covers its parent, which must clip its content. */
export function BlurredArtwork({ artworkPath, name, blurRadius }: BlurredArtworkProps): ReactNode {
  const { BlurredImage, LinearGradient } = useNativeUi();
  const { fileStorage } = useCore().services;
  return artworkPath === null ? (
    <LinearGradient colors={[...getPlaceholderGradient(name)]} style={StyleSheet.absoluteFill} />
  ) : (
    <BlurredImage uri={fileStorage.getUri(getThumbnailPath(artworkPath))} blurRadius={blurRadius} />
  );
}
