// The dev panel imports this module, so it must not depend on Node.

export const DEMO_RADIO_PATHS = {
  hls: '/harbor/live.m3u8',
  icy: '/lowtide',
  members: '/members',
  stationList: '/stations.pls',
};

export const DEMO_RADIO_LOGIN = 'demo:songbird';

interface DemoStation {
  name: string;
  url: string;
}

export interface DemoStations {
  hlsStation: DemoStation;
  /** A plain HTTP stream with ICY titles. */
  icyStation: DemoStation;
  /** The same stream behind Basic authentication. */
  membersStation: DemoStation;
  /** A PLS file with the first two stations, and a third entry that has no URL. */
  stationListUrl: string;
}

/** `origin` is that of the demo radio server, such as "http://127.0.0.1:5176". */
export function getDemoStations(origin: string): DemoStations {
  return {
    hlsStation: { name: 'Harbor FM', url: origin + DEMO_RADIO_PATHS.hls },
    icyStation: { name: 'Low Tide Radio', url: origin + DEMO_RADIO_PATHS.icy },
    membersStation: {
      name: 'Members Only',
      url: origin.replace('://', `://${DEMO_RADIO_LOGIN}@`) + DEMO_RADIO_PATHS.members,
    },
    stationListUrl: origin + DEMO_RADIO_PATHS.stationList,
  };
}
