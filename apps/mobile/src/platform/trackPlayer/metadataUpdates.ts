import TrackPlayer, { type TrackMetadataBase } from 'react-native-track-player';
import { getLoadId } from './nativeTracks';

/** Without `metadata`, the track's present metadata is sent. */
type SendMetadata = (loadId: number, metadata?: TrackMetadataBase) => Promise<void>;

/** On Android, an update that repeats the last one removes the notification's cover. */
export function createMetadataSender(): SendMetadata {
  let lastUpdateKey: string | null = null;

  return async (loadId, metadata) => {
    const tracks = await TrackPlayer.getQueue();
    const index = tracks.map(getLoadId).indexOf(loadId);
    const track = tracks[index];
    if (!track) return;
    const update = metadata ?? track;
    const { title, artist, album, artwork, duration } = update;
    const updateKey = JSON.stringify([loadId, title, artist, album, artwork, duration]);
    if (updateKey === lastUpdateKey) return;
    lastUpdateKey = updateKey;
    await TrackPlayer.updateMetadataForTrack(index, update);
  };
}
