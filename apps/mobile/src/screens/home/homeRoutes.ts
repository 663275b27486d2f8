import House from 'lucide-react-native/icons/house';
import type { StackRoute, TabRoute } from '../../navigation/routes';
import { CategoryScreen } from '../categories/CategoryScreen';
import { ComposersScreen } from '../categories/ComposersScreen';
import { GenresScreen } from '../categories/GenresScreen';
import { DirectoryScreen } from '../folders/DirectoryScreen';
import { FoldersScreen } from '../folders/FoldersScreen';
import { SearchScreen } from '../search/SearchScreen';
import { SearchSectionScreen } from '../search/SearchSectionScreen';
import { HomeScreen } from './HomeScreen';
import { MixesScreen } from './mixes/MixesScreen';
import { RailScreen } from './RailScreen';

export const HOME_TAB: TabRoute = { name: 'Home', icon: House, component: HomeScreen };

export const HOME_ROUTES: StackRoute[] = [
  { name: 'Mixes', component: MixesScreen },
  { name: 'Rail', component: RailScreen },
  { name: 'Search', component: SearchScreen },
  { name: 'SearchSection', component: SearchSectionScreen },
  { name: 'Genres', component: GenresScreen },
  { name: 'Composers', component: ComposersScreen },
  { name: 'Category', component: CategoryScreen },
  { name: 'Folders', component: FoldersScreen },
  { name: 'Directory', component: DirectoryScreen },
];
