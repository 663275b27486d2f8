import { parseFromTokenizer, type IAudioMetadata } from 'music-metadata';
import { LinnetError } from '../errors/LinnetError';
import type { LegacyTagEncoding } from '../settings/settingsService';
import type { AudioFile, AudioTags } from './AudioTags';
import { computeContentHash } from './contentHash';
import { RangeTokenizer } from './RangeTokenizer';

export interface TagOptions {
  legacyTagEncoding: LegacyTagEncoding;
}

function trimToNull(text: string | undefined): string | null {
  const trimmedText = text?.trim() ?? '';
  return trimmedText === '' ? null : trimmedText;
}

async function parseMetadata(file: AudioFile): Promise<IAudioMetadata> {
  try {
    return await parseFromTokenizer(new RangeTokenizer(file), { duration: true });
  } catch (cause) {
    if (cause instanceof LinnetError) throw cause;
    throw new LinnetError('audio_unreadable', `music-metadata cannot parse ${file.name}`, {
      cause,
    });
  }
}

/** Rejects with `audio_unreadable`, or with the error of `file.readRange`. */
export async function readTags(file: AudioFile & TagOptions): Promise<AudioTags> {
  const { common, format } = await parseMetadata(file);
  if (!format.sampleRate)
    throw new LinnetError('audio_unreadable', `${file.name} has no audio stream`);

  const coverBytes = common.picture?.[0]?.data;
  return {
    title: trimToNull(common.title),
    artist: trimToNull(common.artist),
    albumTitle: trimToNull(common.album),
    albumArtist: trimToNull(common.albumArtist),
    isCompilation: common.compilation ?? false,
    trackNo: common.trackNumber ?? null,
    discNo: common.discNumber ?? null,
    year: common.year ?? null,
    genre: trimToNull(common.genres?.join(', ')),
    composer: trimToNull(common.composers?.join(', ')),
    trackGainDb: common.replayGainTrackGain?.dB ?? null,
    trackPeak: common.replayGainTrackPeak?.ratio ?? null,
    albumGainDb: common.replayGainAlbumGain?.dB ?? null,
    albumPeak: common.replayGainAlbumPeak?.ratio ?? null,
    lyricsText: common.lyrics?.[0]?.text ?? null,
    cover: coverBytes
      ? {
          fingerprint: computeContentHash(coverBytes, coverBytes.length),
          readBytes: () => Promise.resolve(coverBytes),
        }
      : null,
    durationMs: Math.round((format.duration ?? 0) * 1000),
    codec: format.codec ?? null,
    sampleRate: format.sampleRate,
    bitDepth: format.bitsPerSample ?? null,
  };
}
