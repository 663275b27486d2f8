// The dev panel imports this module, so it must not depend on Node.

export const DEMO_RADIO_PATHS = {
  hls: '/harbor/live.m3u8',
  icy: '/lowtide',
  stationList: '/stations.pls',
};

interface DemoStation {
  name: string;
  url: string;
}

export interface DemoStations {
  hlsStation: DemoStation;
  /** A plain HTTP stream with ICY titles. */
  icyStation: DemoStation;
  /** A PLS file with both stations, and a third entry that has no URL. */
  stationListUrl: string;
}

/** `origin` is that of the demo radio server, such as "http://127.0.0.1:5176". */
export function getDemoStations(origin: string): DemoStations {
  return {
    hlsStation: { name: 'Harbor FM', url: origin + DEMO_RADIO_PATHS.hls },
    icyStation: { name: 'Low Tide Radio', url: origin + DEMO_RADIO_PATHS.icy },
    stationListUrl: origin + DEMO_RADIO_PATHS.stationList,
  };
}
