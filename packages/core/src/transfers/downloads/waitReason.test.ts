import { expect, it } from 'vitest';
import { getWaitReason } from './waitReason';

const DOWNLOAD = { serverId: 'nas', isCellularAllowed: false };
const withStatus = (status: string) => ({ serverStatuses: new Map([['nas', status]]) });

it.each([
  [null, {}],
  ['premium', { isPremium: false }],
  ['paused', { areDownloadsPaused: true }],
  ['network', { isConnected: false }],
  ['wifi', { isCellular: true }],
  ['unreachable', withStatus('unreachable')],
  ['auth_failed', withStatus('auth_failed')],
  ['cert_changed', withStatus('cert_changed')],
])('getWaitReason gives the cause %s', (expected, overrides) => {
  const conditions = { isPremium: true, isConnected: true, ...withStatus('ok'), ...overrides };

  expect(getWaitReason(DOWNLOAD, conditions)).toBe(expected);
});
