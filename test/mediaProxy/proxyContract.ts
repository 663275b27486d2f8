import { describeDigestContract } from './digestContract';
import type { StartProxy } from './proxyActions';
import { describeRequestContract } from './requestContract';
import { describeSourceContract } from './sourceContract';
import { describeStationContract } from './stationContract';
import { describeTrustContract } from './trustContract';

/** The behavior that the Node fake and the C++ proxy share. */
export function describeProxyContract(startProxy: StartProxy) {
  describeTrustContract(startProxy);
  describeRequestContract(startProxy);
  describeDigestContract(startProxy);
  describeSourceContract(startProxy);
  describeStationContract(startProxy);
}
