import { fileURLToPath } from 'node:url';
import type { CoverName } from './drawCovers';

export const DEMO_MUSIC_DIRECTORY = fileURLToPath(new URL('./music', import.meta.url));

export interface DemoAlbum {
  title: string;
  artist: string;
  year: number;
  genre: string;
  extension: 'mp3' | 'opus' | 'ogg' | 'm4a' | 'flac';
  cover: CoverName;
  trackTitles: string[];
  composer?: string;
  /** Saves the album as one file with a CUE sheet. */
  isImage?: boolean;
  /** Maps a track's title to its second artist. */
  guestArtists?: Partial<Record<string, string>>;
}

/** Every name, cover, melody and lyric is invented. */
export const DEMO_ALBUMS: DemoAlbum[] = [
  {
    title: 'Low Tide',
    artist: 'Ana Marlow',
    year: 2024,
    genre: 'Folk',
    extension: 'mp3',
    cover: 'sunset',
    trackTitles: ['Low Tide', 'Harbor Lights', 'Salt and Cedar', 'Blue Hour'],
  },
  {
    title: 'Night Ferry',
    artist: 'Ana Marlow',
    year: 2021,
    genre: 'Folk',
    extension: 'opus',
    cover: 'moon',
    trackTitles: ['Night Ferry', 'Lantern', 'Far Shore', 'Morning, Almost'],
  },
  {
    title: 'Paper Geometry',
    artist: 'The Quiet Arcade',
    year: 2023,
    genre: 'Electronic',
    extension: 'm4a',
    cover: 'tiles',
    trackTitles: ['Arcs', 'Right Angles', 'Compass Rose', 'Tessellate Me'],
  },
  {
    title: 'Understory',
    artist: 'Fern & Foxglove',
    year: 2022,
    genre: 'Ambient',
    extension: 'opus',
    cover: 'leaves',
    trackTitles: ['Canopy', 'Moss on the North Side', 'After the Rain', 'Wren', 'Understory'],
  },
  {
    title: 'Études for Small Rooms',
    artist: 'Élise Varga',
    year: 2019,
    genre: 'Classical',
    composer: 'Élise Varga',
    extension: 'flac',
    cover: 'arch',
    trackTitles: ['Étude No. 2', 'Étude No. 10'],
  },
  {
    title: 'Signal Bloom',
    artist: 'Kilometer Nine',
    year: 2025,
    genre: 'Electronic',
    extension: 'opus',
    cover: 'rings',
    trackTitles: ['Carrier Wave', 'Signal Bloom', 'Dial Tone Daydream', 'Voltage Garden'],
  },
  {
    title: '北方的春天',
    artist: '林小满',
    year: 2020,
    genre: 'Ambient',
    extension: 'ogg',
    cover: 'mountains',
    trackTitles: ['融雪', '北方的春天', '远山'],
  },
  {
    title: 'Dune Letters',
    artist: 'Омар Светлов',
    year: 2018,
    genre: 'Instrumental',
    extension: 'opus',
    cover: 'dunes',
    trackTitles: [
      'Golden Mile',
      'Зима в пустыне',
      'Postcard from the Edge of a Very Long Afternoon',
      'Juniper',
    ],
  },
  {
    title: 'Uptown Local',
    artist: 'Theo Brandt',
    year: 1961,
    genre: 'Jazz',
    composer: 'Theo Brandt',
    extension: 'opus',
    cover: 'keys',
    trackTitles: ['Uptown Local', 'Sunday Transfer'],
  },
  {
    title: 'Velvet Room',
    artist: 'Vera Okafor',
    year: 1964,
    genre: 'Jazz',
    composer: 'Theo Brandt',
    extension: 'opus',
    cover: 'spotlight',
    trackTitles: ['Velvet Room', 'Two for the Last Tram'],
    guestArtists: { 'Two for the Last Tram': 'Theo Brandt' },
  },
  {
    title: 'Warm Front',
    artist: 'Vera Okafor',
    year: 1974,
    genre: 'Soul; Jazz',
    extension: 'opus',
    cover: 'stripes',
    trackTitles: ['Warm Front', 'Sweet Weather'],
  },
  {
    title: 'Winter Symphony',
    artist: 'Westmark Philharmonic',
    year: 1987,
    genre: 'Classical',
    composer: 'Ilse Halvorsen',
    extension: 'opus',
    cover: 'pines',
    trackTitles: ['I. Allegro moderato', 'II. Adagio', 'III. Scherzo', 'IV. Finale'].map(
      (movement) => `Symphony No. 2 in E minor: ${movement}`,
    ),
  },
  {
    title: 'Yardley Hall',
    artist: 'Theo Brandt',
    year: 1958,
    genre: 'Jazz',
    extension: 'opus',
    cover: 'record',
    isImage: true,
    trackTitles: ['Velvet Rope', 'Waltz for the Ushers', 'Yardley Stomp'],
  },
];

/** Each is saved as `artist.jpg` in the artist's directory. */
export const DEMO_ARTIST_PICTURES: Record<string, CoverName> = {
  'Ana Marlow': 'shorePortrait',
  'Vera Okafor': 'stagePortrait',
};

/** An empty string is the blank line between two verses. */
export const DEMO_LYRICS: Record<string, { isTimed: boolean; lines: string[] }> = {
  'Low Tide': {
    isTimed: true,
    lines: [
      'The water leaves without a word',
      'And shows us what it kept',
      'A line of shells, a wading bird',
      'The place where summer slept',
      '',
      'So walk with me at low tide',
      'The whole bay is a road',
      'There’s time to reach the far side',
      'And set down every load',
      '',
      'The water always comes back home',
      'And so, my love, will I',
    ],
  },
  'Blue Hour': {
    isTimed: true,
    lines: [
      'Streetlights waking one by one',
      'Windows turning gold',
      'Half the sky still holds the sun',
      'Half is growing cold',
      '',
      'Stay here in the blue hour',
      'Neither day nor night',
      'Bells across the old tower',
      'Ringing out the light',
    ],
  },
  'Night Ferry': {
    isTimed: true,
    lines: [
      'Ropes come off at ten to two',
      'Engines hum below',
      'All the town I ever knew',
      'Dwindles to a glow',
      '',
      'Carry me across, night ferry',
      'Slowly as you like',
    ],
  },
  'Harbor Lights': {
    isTimed: false,
    lines: [
      '[Verse]',
      'Green to starboard, red to port',
      'Father taught me so',
      'Days are long and years are short',
      'That’s how seasons go',
      '',
      '[Chorus]',
      'Leave a lamp on by the pier',
      'I’ll be home by ten',
      'Every road that leads from here',
      'Brings me round again',
    ],
  },
};
