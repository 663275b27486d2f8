import Disc3 from 'lucide-react-native/icons/disc-3';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import UserRound from 'lucide-react-native/icons/user-round';
import type { StackRoute, TabRoute } from '../../navigation/routes';
import { PlaylistScreen } from '../playlists/PlaylistScreen';
import { PlaylistsScreen } from '../playlists/PlaylistsScreen';
import { AlbumScreen } from './AlbumScreen';
import { AlbumsScreen } from './AlbumsScreen';
import { ArtistScreen } from './ArtistScreen';
import { ArtistsScreen } from './ArtistsScreen';
import { FavoritesScreen } from './FavoritesScreen';
import { SongsScreen } from './SongsScreen';

export const LIBRARY_TABS: TabRoute[] = [
  { name: 'Songs', icon: Music, component: SongsScreen },
  { name: 'Albums', icon: Disc3, component: AlbumsScreen },
  { name: 'Artists', icon: UserRound, component: ArtistsScreen },
  { name: 'Playlists', icon: ListMusic, component: PlaylistsScreen },
];

export const LIBRARY_ROUTES: StackRoute[] = [
  { name: 'Album', component: AlbumScreen },
  { name: 'Artist', component: ArtistScreen },
  { name: 'Playlist', component: PlaylistScreen },
  { name: 'Favorites', component: FavoritesScreen },
];
