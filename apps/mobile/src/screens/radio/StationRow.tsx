import { createStationItem, type PlayableList } from '@linnet/core/items';
import type { Station } from '@linnet/core/radio';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListItemRow } from '../../components/items/ListItemRow';
import { useFavoriteToggle } from '../../components/items/useFavoriteToggle';
import { IconButton } from '../../components/ui/IconButton';
import { useStationDeletion } from './useStationDeletion';

interface StationRowProps {
  station: Station;
  list: PlayableList;
  index: number;
}

export function StationRow({ station, list, index }: StationRowProps): ReactNode {
  const navigation = useNavigation();
  const requestDeletion = useStationDeletion();
  const { id, name, isFavorite } = station;
  const item = createStationItem(station);
  const toggleFavorite = useFavoriteToggle(item);

  return (
    <ListItemRow
      item={item}
      list={list}
      index={index}
      hidesLiveBadge
      extraButton={
        <IconButton
          icon={Star}
          size={20}
          color={isFavorite ? 'accentText' : 'textTertiary'}
          isFilled={isFavorite}
          label={isFavorite ? `Remove ${name} from Favorites` : `Add ${name} to Favorites`}
          onPress={toggleFavorite}
        />
      }
      extraActions={[
        {
          icon: Pencil,
          label: 'Edit station',
          onPress: () => navigation.navigate('StationForm', { stationId: id }),
        },
        {
          icon: Trash,
          label: 'Delete station',
          isDestructive: true,
          onPress: () => requestDeletion({ stationIds: [id], description: `“${name}”` }),
        },
      ]}
    />
  );
}
