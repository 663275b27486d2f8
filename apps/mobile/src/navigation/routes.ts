import type { PickedFile } from '@linnet/core/platform';
import type { PlaylistSummary } from '@linnet/core/playlists';
import type { RailName, SearchSection } from '@linnet/core/home';
import type { CategoryKind, DirectoryLocation } from '@linnet/core/library';
import type { RouteProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

export type TabName = 'Home' | 'Songs' | 'Albums' | 'Artists' | 'Playlists';

export type StackParams = Record<TabName, undefined> & {
  Album: { albumId: string };
  Artist: { artistKey: string };
  Playlist: { playlistId: string };
  SmartPlaylistForm: { playlist: PlaylistSummary | null };
  Favorites: undefined;
  RecentlyPlayed: undefined;
  Mixes: undefined;
  Rail: { rail: RailName };
  Search: { searchText: string } | undefined;
  SearchSection: { section: SearchSection; searchText: string };
  Genres: undefined;
  Composers: undefined;
  Category: { kind: CategoryKind; categoryKey: string };
  Folders: undefined;
  Directory: DirectoryLocation;
  Settings: undefined;
  Cleanup: undefined;
  BackUp: undefined;
  Restore: PickedFile;
  WaitingTracks: undefined;
  About: undefined;
  Licenses: undefined;
  PrivacyPolicy: undefined;
  DiagnosticLog: undefined;
  Paywall: undefined;
  Servers: undefined;
  Server: { serverId: string };
  ServerForm: { serverId: string | null };
  RemoteBrowser: { serverId: string; path: string; documentId: string | null };
  Downloads: undefined;
  TripPlan: undefined;
  Trip: undefined;
  Radio: undefined;
  StationForm: { stationId: string | null };
  StationImport: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParams {}
  }
}

export interface TabRoute {
  name: TabName;
  icon: LucideIcon;
  component: ComponentType;
}

export interface StackRoute {
  name: keyof StackParams;
  component: ComponentType;
  /** Shows the paywall in place of the screen while premium is locked. */
  isPremium?: boolean;
  /** Hides the tab bar and the mini player, as a form does. */
  isFullScreen?: boolean;
}

/** A tab's route needs a name that differs from the name of its stack's first screen. */
export function getTabRouteName(name: TabName): string {
  return `${name}Tab`;
}

/** A screen reads its parameters with `useRoute<RouteOf<'Album'>>().params`. */
export type RouteOf<Name extends keyof StackParams> = RouteProp<StackParams, Name>;
