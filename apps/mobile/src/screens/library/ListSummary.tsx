import type { PlayableList } from '@linnet/core/items';
import type { ListQuery } from '@linnet/core/library';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PlayButtons } from '../../components/items/PlayButtons';
import { Badge } from '../../components/ui/Badge';
import { FilterChip } from '../../components/ui/FilterChip';
import { Text } from '../../components/ui/Text';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useHasRemoteTracks } from '../../stores/useHasRemoteTracks';
import { setOnDeviceOnly } from '../../stores/useLibraryTab';
import { sizes, spacing } from '../../theme/tokens';

interface ListSummaryProps {
  /** Such as "12 albums". */
  countLabel: string;
  filter: Pick<ListQuery, 'isOnDeviceOnly' | 'isAlbumArtistOnly'>;
  /** Adds Play and Shuffle. */
  list?: PlayableList;
}

/** The count above a list, with a chip for each active filter. */
export function ListSummary({ countLabel, filter, list }: ListSummaryProps): ReactNode {
  const { network, settings } = useCore();
  const isConnected = useStore(network, (state) => state.isConnected);
  const isOffline = useHasRemoteTracks() && !isConnected;
  if (list && !filter.isOnDeviceOnly && !isOffline)
    return <PlayButtons list={list} caption={countLabel} />;

  function showAllArtists(): void {
    settings.updateSettings({ showsAlbumArtistsOnly: false }).catch(showErrorToast);
  }

  return (
    <>
      <View style={[styles.row, isOffline && styles.badgeRow]}>
        <Text variant="secondary" color="textSecondary" isTabular style={styles.count}>
          {countLabel}
        </Text>
        {filter.isOnDeviceOnly && (
          <FilterChip label="On this phone" onRemove={() => setOnDeviceOnly(false)} />
        )}
        {filter.isAlbumArtistOnly && <FilterChip label="Album artists" onRemove={showAllArtists} />}
        {isOffline && <Badge label="Offline" icon={WifiOff} />}
      </View>
      {list && <PlayButtons list={list} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  badgeRow: { minHeight: sizes.touchTarget },
  count: { marginRight: spacing.xs },
});
