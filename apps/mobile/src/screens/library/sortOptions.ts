import type { LibraryTab, SortOrder } from '@linnet/core/settings';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Calendar from 'lucide-react-native/icons/calendar';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';

interface SortOption {
  sortOrder: SortOrder;
  label: string;
  icon: LucideIcon;
}

const NAME: SortOption = { sortOrder: 'title', label: 'Name', icon: ArrowDownAZ };
const DATE_ADDED: SortOption = { sortOrder: 'dateAdded', label: 'Date added', icon: ClockPlus };
const MOST_PLAYED: SortOption = { sortOrder: 'playCount', label: 'Most played', icon: TrendingUp };
const TAG_SORT_OPTIONS: SortOption[] = [
  { ...NAME, label: 'Title' },
  { sortOrder: 'artist', label: 'Artist', icon: UserRound },
  { sortOrder: 'year', label: 'Year', icon: Calendar },
  DATE_ADDED,
  MOST_PLAYED,
];

export const SORT_OPTIONS: Record<LibraryTab, SortOption[]> = {
  songs: TAG_SORT_OPTIONS,
  albums: TAG_SORT_OPTIONS,
  artists: [NAME, DATE_ADDED, MOST_PLAYED],
  playlists: [NAME, DATE_ADDED],
};

/** The names of each order's default direction and of its reverse. */
export const DIRECTION_LABELS: Record<SortOrder, [string, string]> = {
  title: ['A to Z', 'Z to A'],
  artist: ['A to Z', 'Z to A'],
  year: ['Newest first', 'Oldest first'],
  dateAdded: ['Newest first', 'Oldest first'],
  playCount: ['Most first', 'Least first'],
};
