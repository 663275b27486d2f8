export type StationKind = 'hls' | 'http' | 'unknown';

export interface Station {
  id: string;
  name: string;
  url: string;
  kind: StationKind;
  isFavorite: boolean;
  addedAt: string;
}
