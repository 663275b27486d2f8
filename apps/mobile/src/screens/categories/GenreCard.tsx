import type { Core } from '@linnet/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardPlayButton } from '../../components/collections/CardPlayButton';
import { openCollectionMenu } from '../../components/collections/CollectionMenu';
import { CoverGradient } from '../../components/collections/CoverGradient';
import { DownloadMark } from '../../components/downloads/DownloadMark';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { useNativeUi } from '../../hooks/useNativeUi';
import { formatCount } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { MAX_FONT_SCALE, radius, spacing, typography } from '../../theme/tokens';
import { playMix } from '../home/mixes/playMix';
import { CategoryArtwork } from './CategoryArtwork';
import { createCategoryCollection } from './createCategoryCollection';
import type { ListedCategory } from './useCategoryRows';

const COVER_SIZE = 66;
/** The space for the play button and the cover, below the name and the count. */
const FOOTER_HEIGHT = 58;
/** A longer name is set in a smaller size, on up to two lines. */
const MAX_LARGE_NAME_LENGTH = 12;

export function useGenreCardHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelsHeight = 2 * typography.subheading.lineHeight + typography.caption.lineHeight;
  return spacing.md + Math.ceil(labelsHeight * fontScale) + FOOTER_HEIGHT;
}

/** Plays the genre's mix. A genre of audiobooks has none, so it plays in order. */
export function playGenre(core: Core, genre: ListedCategory): void {
  const { key: genreKey, name, isOnDeviceOnly } = genre;
  const { list } = createCategoryCollection(core, 'genres', genre);
  playMix(core, { mixType: 'genre', genreKey, name, isOnDeviceOnly }, list);
}

export function GenreCard({ genre }: { genre: ListedCategory }): ReactNode {
  const core = useCore();
  const { triggerHaptic } = useNativeUi();
  const height = useGenreCardHeight();
  const collection = createCategoryCollection(core, 'genres', genre);
  const hasLongName = genre.name.length > MAX_LARGE_NAME_LENGTH;

  function openMenu(): void {
    triggerHaptic();
    openCollectionMenu(core, collection);
  }

  return (
    <View>
      <ScalePressable
        onPress={() => openScreen('Category', { kind: 'genres', categoryKey: genre.key })}
        onLongPress={openMenu}
        style={[styles.card, { height }]}
      >
        <CoverGradient artworkPath={genre.artworkPath} name={genre.name} />
        <View style={styles.cover}>
          <CategoryArtwork kind="genres" category={genre} size={COVER_SIZE} />
        </View>
        <Text
          variant={hasLongName ? 'subheading' : 'title'}
          color="buttonText"
          numberOfLines={hasLongName ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {genre.name}
        </Text>
        <Text variant="caption" color="buttonText" numberOfLines={1}>
          {formatCount(genre.trackCount, 'song')}
        </Text>
        <DownloadMark collection={collection.keepable} isOnCover />
      </ScalePressable>
      <CardPlayButton
        name={genre.name}
        size={32}
        onPress={() => playGenre(core, genre)}
        style={styles.playButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', padding: spacing.md, borderRadius: radius.lg },
  cover: {
    position: 'absolute',
    right: -4,
    bottom: -12,
    borderRadius: radius.sm,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.35)',
    transform: [{ rotate: '18deg' }],
  },
  playButton: { position: 'absolute', bottom: 6, left: 6 },
});
