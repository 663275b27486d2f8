import { isFavoriteItem, type LibraryItem } from '@linnet/core/items';
import { splitNumberedMovement } from '@linnet/core/library';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemSubtitle, getItemTitle } from '../../../components/items/itemLabels';
import { openTrackArtist } from '../../../components/items/openTrackArtist';
import { useFavoriteToggle } from '../../../components/items/useFavoriteToggle';
import { IconButton } from '../../../components/ui/IconButton';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { showErrorToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { sizes, spacing, typography } from '../../../theme/tokens';
import { SpeedButton } from '../speed/SpeedButton';

/** Extends the artist link upward to a full touch target, away from the seek bar. */
const LINK_EXTENSION = sizes.touchTarget - typography.body.lineHeight;

interface ItemProps {
  item: LibraryItem;
}

function Subtitle({ item }: ItemProps): ReactNode {
  const core = useCore();
  const isLink = item.itemType === 'track' && item.track.isInLibrary;
  const label = (
    <Text color={isLink ? 'accentText' : 'textSecondary'} numberOfLines={1}>
      {getItemSubtitle(item)}
    </Text>
  );
  if (!isLink) return label;

  return (
    <ScalePressable
      role="link"
      onPress={() => void openTrackArtist(core, item.track).catch(showErrorToast)}
      style={styles.link}
    >
      {label}
    </ScalePressable>
  );
}

function FavoriteButton({ item }: ItemProps): ReactNode {
  const isFavorite = isFavoriteItem(item);
  const toggleFavorite = useFavoriteToggle(item);
  return (
    <IconButton
      icon={item.itemType === 'track' ? Heart : Star}
      size={24}
      color={isFavorite ? 'accentText' : 'textPrimary'}
      isFilled={isFavorite}
      label={isFavorite ? 'Remove from Favorites' : 'Add to Favorites'}
      onPress={toggleFavorite}
      style={styles.favorite}
    />
  );
}

export function ItemDetails({ item }: ItemProps): ReactNode {
  const title = getItemTitle(item);
  const work = splitNumberedMovement(title);
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        {work && (
          <Text variant="secondaryMedium" color="textSecondary" numberOfLines={1}>
            {work.title}
          </Text>
        )}
        <Text role="heading" variant="hero" numberOfLines={2}>
          {work?.movementTitle ?? title}
        </Text>
        <Subtitle item={item} />
      </View>
      <SpeedButton />
      <FavoriteButton item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, gap: 2 },
  link: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    alignSelf: 'flex-start',
    marginTop: -LINK_EXTENSION,
    paddingTop: LINK_EXTENSION,
  },
  favorite: { marginRight: -spacing.sm },
});
