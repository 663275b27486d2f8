import type { Core } from '@linnet/core';
import type { TrackSummary } from '@linnet/core/library';
import UserRound from 'lucide-react-native/icons/user-round';
import { openScreen } from '../../navigation/openScreen';
import { openOverlay } from '../../stores/overlayStore';
import { ActionSheet } from '../ui/ActionSheet';

/** Opens the artist of `track`, and asks which one when it credits several. */
export async function openTrackArtist({ library }: Core, track: TrackSummary): Promise<void> {
  const { artists } = await library.getTrackCredits(track.id);
  if (artists.length < 2) {
    openScreen('Artist', { artistKey: track.artistKey });
    return;
  }
  const actions = artists.map(({ key, name }) => ({
    icon: UserRound,
    label: name,
    onPress: () => openScreen('Artist', { artistKey: key }),
  }));
  openOverlay(<ActionSheet title="Artists" subtitle={track.title} actions={actions} />);
}
