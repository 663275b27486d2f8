import { onTestFinished } from 'vitest';
import { createFakeMediaProxy } from '../../dev/mediaProxy/mediaProxy.fake';
import { describeProxyContract } from './proxyContract';

describeProxyContract((options) => {
  const proxy = createFakeMediaProxy(options);
  onTestFinished(proxy.close);
  return proxy;
});
