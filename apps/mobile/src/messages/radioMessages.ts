import type { ErrorCode } from '@linnet/core/errors';

export const RADIO_MESSAGES = {
  station_url_invalid: 'Enter a full address that starts with http:// or https://',
  station_already_added: 'Station already added',
  station_not_found: 'This station has been deleted.',
  station_unreachable: 'This station can’t be reached right now.',
  station_address_not_found:
    'The server has no stream at this address. Check it for typing mistakes. The station may also be off the air.',
  station_password_rejected:
    'This station needs the right username and password. Start its address with http://name:password@',
  station_password_cross_origin:
    'This station’s audio comes from another server, and Linnet won’t send your password there. Ask the station for a direct link.',
  station_not_audio:
    'This address is a web page, not an audio stream. Look for the stream link on the station’s site.',
  station_is_xml:
    'This address is an XML document, such as an XSPF list or a podcast feed. Use the station’s stream, M3U or PLS link.',
  station_is_json:
    'This address gives JSON data, not an audio stream. Use the station’s stream, M3U or PLS link.',
  station_is_image: 'This address is a picture, not an audio stream.',
  station_playlist_empty: 'The playlist at this address lists no stream that Linnet can play.',
  station_list_empty: 'This file has no stations with an http:// or https:// address.',
  station_list_unsupported: 'This file isn’t an M3U or PLS station list.',
  station_list_is_hls:
    'This file is part of one HLS stream, not a list of stations. Use Add station with the address it came from.',
  station_list_is_local_files: 'This is a playlist of music files, not a list of radio stations.',
  station_list_too_large: 'This list is larger than 20 MB. Split it into smaller files.',
  station_list_too_long: 'This list has more than 100,000 entries. Split it into smaller files.',
  station_list_too_deep: 'This station’s address leads through more than 3 playlists.',
} satisfies Partial<Record<ErrorCode, string>>;
