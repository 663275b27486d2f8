import type { CoreContext } from '../CoreContext';
import type { Station } from '../model/Station';
import { assertPremium } from '../premium/assertPremium';

export interface StationStream {
  url: string;
  isHls: boolean;
}

export interface RadioService {
  /** Resolves with what the OS player should open. Rejects with `station_unreachable`. */
  resolveStream: (station: Station) => Promise<StationStream>;
}

export function createRadioService(context: CoreContext): RadioService {
  return {
    resolveStream(station) {
      assertPremium(context);
      return Promise.resolve({ url: station.url, isHls: station.kind === 'hls' });
    },
  };
}
