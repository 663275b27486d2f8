import type { HomeContent, RailName } from '@linnet/core/home';
import { createPlayableList, createStationItem } from '@linnet/core/items';
import type { Station } from '@linnet/core/radio';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { AlbumRail, RAIL_COVER_SIZE } from '../../components/collections/AlbumRail';
import { CoverRail } from '../../components/collections/CoverRail';
import { ItemArtwork } from '../../components/items/ItemArtwork';
import { getItemSubtitle } from '../../components/items/itemLabels';
import { openItemMenu } from '../../components/items/ItemMenu';
import { CoverCell } from '../../components/lists/CoverCell';
import { EmptyState } from '../../components/ui/EmptyState';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { useIsScanning } from '../../stores/useIsScanning';
import { radius } from '../../theme/tokens';
import { MIX_CARD_WIDTH, MixCard } from './mixes/MixCard';
import { getMixKey } from './mixes/mixLabels';
import { RAIL_TITLES } from './railTitles';

const RAIL_ORDER: RailName[] = ['recentlyAdded', 'recentlyPlayed', 'mostPlayed', 'rediscover'];
const MIX_RAIL_LENGTH = 10;

function openRail(rail: RailName): void {
  if (rail === 'recentlyPlayed') openScreen('RecentlyPlayed');
  else openScreen('Rail', { rail });
}

function StationCell({ station }: { station: Station }): ReactNode {
  const { playback } = useCore();
  const item = createStationItem(station);

  return (
    <CoverCell
      cover={<ItemArtwork item={item} size={RAIL_COVER_SIZE} borderRadius={radius.lg} />}
      width={RAIL_COVER_SIZE}
      title={station.name}
      subtitle={getItemSubtitle(item)}
      onPress={() => playback.playListFrom(createPlayableList('Radio', [item]), 0)}
      onLongPress={() => openItemMenu(item)}
    />
  );
}

/** Memoized, because Home renders whenever it gains or loses the focus. */
export const HomeRails = memo(function HomeRails({
  content: { mixes, rails, favoriteStations },
}: {
  content: HomeContent;
}): ReactNode {
  const isScanning = useIsScanning();

  return (
    <>
      {rails.recentlyAdded.length === 0 && !isScanning && (
        <EmptyState
          isInline
          icon={CloudOff}
          tone="neutral"
          title="Nothing can play right now"
          message="Your music is back as soon as its server or folder is."
        />
      )}
      <CoverRail
        title="Mixes"
        rows={mixes.slice(0, MIX_RAIL_LENGTH)}
        getKey={getMixKey}
        renderCell={(mix) => <MixCard mix={mix} width={MIX_CARD_WIDTH} />}
        onSeeAll={() => openScreen('Mixes')}
      />
      {RAIL_ORDER.map((rail) => (
        <AlbumRail
          key={rail}
          title={RAIL_TITLES[rail]}
          albums={rails[rail]}
          onSeeAll={() => openRail(rail)}
        />
      ))}
      <CoverRail
        title="Favorite stations"
        rows={favoriteStations}
        getKey={(station) => station.id}
        renderCell={(station) => <StationCell station={station} />}
        onSeeAll={() => openScreen('Radio')}
      />
    </>
  );
});
