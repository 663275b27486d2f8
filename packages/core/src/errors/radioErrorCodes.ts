export type RadioErrorCode =
  | 'station_url_invalid'
  | 'station_already_added'
  | 'station_not_found'
  | 'station_unreachable'
  | 'station_not_audio'
  | 'station_list_empty'
  | 'station_list_unsupported'
  | 'station_list_is_hls'
  | 'station_list_is_local_files'
  | 'station_list_too_large'
  | 'station_list_too_long'
  | 'station_list_too_deep';
