import { describeProxyContract } from '../mediaProxy/proxyContract';
import { startNativeProxy } from './startNativeProxy';

describeProxyContract(startNativeProxy);
