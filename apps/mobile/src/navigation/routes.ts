import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

export type TabParams = Record<'Songs' | 'Albums' | 'Artists' | 'Playlists' | 'More', undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Album: { albumId: string };
  Artist: { artistKey: string };
  Playlist: { playlistId: string };
  Favorites: undefined;
  RecentlyPlayed: undefined;
  Folders: undefined;
  Settings: undefined;
  Cleanup: undefined;
  About: undefined;
  Licenses: undefined;
  Paywall: undefined;
  Servers: undefined;
  Server: { serverId: string };
  ServerForm: { serverId: string | null };
  RemoteBrowser: { serverId: string; path: string; documentId: string | null };
  Downloads: undefined;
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
  name: keyof TabParams;
  icon: LucideIcon;
  component: ComponentType;
}

export interface StackRoute {
  name: keyof StackParams;
  component: ComponentType;
  /** Shows the paywall in place of the screen while premium is locked. */
  isPremium?: boolean;
  hidesMiniPlayer?: boolean;
}

/** A screen reads its parameters with `useRoute<RouteOf<'Album'>>().params`. */
export type RouteOf<Name extends keyof StackParams> = RouteProp<StackParams, Name>;
