import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Artwork } from '../../../components/Artwork';
import { DownloadMark } from '../../../components/downloads/DownloadMark';
import { useTrip } from '../../../components/downloads/useTrip';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { useContentBottomPadding } from '../../../hooks/useContentBottomPadding';
import { openScreen } from '../../../navigation/openScreen';
import { sizes } from '../../../theme/tokens';
import { TripStatus } from './TripStatus';

export function TripScreen(): ReactNode {
  const paddingBottom = useContentBottomPadding();
  return (
    <Screen title="Your trip">
      <QueryView query={useTrip()}>
        {(trip) =>
          trip ? (
            <FlatList
              data={trip.albums}
              ListHeaderComponent={<TripStatus trip={trip} />}
              renderItem={({ item: { id, title, albumArtist, artworkPath } }) => (
                <ListRow
                  title={title}
                  subtitle={albumArtist}
                  leading={
                    <Artwork artworkPath={artworkPath} name={title} size={sizes.rowArtwork} />
                  }
                  trailing={<DownloadMark collection={{ type: 'album', id }} />}
                  onPress={() => openScreen('Album', { albumId: id })}
                />
              )}
              contentContainerStyle={{ paddingBottom }}
            />
          ) : (
            <EmptyState
              icon={Plane}
              title="No trip packed"
              message="Choose how much music to take, and Linnet picks the albums."
            >
              <Button
                label="Fill for a trip"
                variant="filled"
                onPress={() => openScreen('TripPlan')}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
