import type { ListQuery } from '@linnet/core/library';
import type { LibraryTab, SortOrder } from '@linnet/core/settings';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Calendar from 'lucide-react-native/icons/calendar';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { startTransition, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Badge } from '../../components/ui/Badge';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useHasRemoteTracks } from '../../stores/useHasRemoteTracks';
import { useLocationFilterStore } from '../../stores/useLibraryTab';
import { spacing } from '../../theme/tokens';

interface SortOption {
  sortOrder: SortOrder;
  label: string;
  icon: LucideIcon;
}

const DATE_ADDED: SortOption = { sortOrder: 'dateAdded', label: 'Date added', icon: ClockPlus };
const TAG_SORT_OPTIONS: SortOption[] = [
  { sortOrder: 'title', label: 'Title', icon: ArrowDownAZ },
  { sortOrder: 'artist', label: 'Artist', icon: UserRound },
  { sortOrder: 'year', label: 'Year', icon: Calendar },
  DATE_ADDED,
];
const NAME_SORT_OPTIONS: SortOption[] = [
  { sortOrder: 'title', label: 'Name', icon: ArrowDownAZ },
  DATE_ADDED,
];
const SORT_OPTIONS: Record<LibraryTab, SortOption[]> = {
  songs: TAG_SORT_OPTIONS,
  albums: TAG_SORT_OPTIONS,
  artists: NAME_SORT_OPTIONS,
  playlists: NAME_SORT_OPTIONS,
};

/** Stays visible while the filter is on, so that it can be turned off after a server is removed. */
function LocationChips(): ReactNode {
  const { isOnDeviceOnly } = useLocationFilterStore();
  const hasRemoteTracks = useHasRemoteTracks();
  const isConnected = useStore(useCore().network, (network) => network.isConnected);
  if (!hasRemoteTracks && !isOnDeviceOnly) return null;
  return (
    <View role="radiogroup" aria-label="Location" style={styles.row}>
      <Chip
        label="All"
        isSelected={!isOnDeviceOnly}
        onPress={() => useLocationFilterStore.setState({ isOnDeviceOnly: false })}
      />
      <Chip
        label="On this phone"
        isSelected={isOnDeviceOnly}
        onPress={() => useLocationFilterStore.setState({ isOnDeviceOnly: true })}
      />
      {!isConnected && (
        <View style={styles.status}>
          <Badge label="Offline" icon={WifiOff} />
        </View>
      )}
    </View>
  );
}

interface LibraryFiltersProps {
  tab: LibraryTab;
  query: ListQuery;
  onSearchTextChange: (searchText: string) => void;
}

/** The search field, sort button and location chips of a library tab. */
export function LibraryFilters({ tab, query, onSearchTextChange }: LibraryFiltersProps): ReactNode {
  const { settings } = useCore();
  const [typedText, setTypedText] = useState(query.searchText);

  /** The field updates first, so that typing does not wait for the rows to render. */
  function changeSearchText(text: string): void {
    setTypedText(text);
    startTransition(() => onSearchTextChange(text));
  }

  function saveSortOrder(sortOrder: SortOrder): void {
    const sortOrders = { ...settings.store.getState().sortOrders, [tab]: sortOrder };
    settings.updateSettings({ sortOrders }).catch(showErrorToast);
  }

  function openSortSheet(): void {
    const actions = SORT_OPTIONS[tab].map(({ sortOrder, label, icon }) => ({
      label,
      icon,
      isSelected: sortOrder === query.sortOrder,
      onPress: () => saveSortOrder(sortOrder),
    }));
    openOverlay(<ActionSheet title={`Sort ${tab} by`} actions={actions} />);
  }

  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <SearchField label={`Search ${tab}`} value={typedText} onChangeText={changeSearchText} />
        <IconButton icon={ArrowUpDown} size={20} label="Sort" onPress={openSortSheet} />
      </View>
      {tab !== 'playlists' && <LocationChips />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center', marginLeft: 'auto', marginRight: spacing.md },
  filters: { paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
  },
});
