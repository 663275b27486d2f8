export type RadioErrorCode = 'station_unreachable';
