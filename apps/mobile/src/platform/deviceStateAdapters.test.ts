import '../../../../test/libraryFakes/deviceInfo.fake';
import { OPERATING_SYSTEMS, setOperatingSystem } from '../../../../test/libraryFakes/nativeBridge';
import { emitNetworkState, WIFI_STATE } from '../../../../test/libraryFakes/netInfo.fake';

import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState } from 'react-native';
import { createAppLifecycleAdapter } from './appLifecycleAdapter';
import { readDeviceInfo } from './deviceInfoAdapter';
import { createNetworkMonitorAdapter } from './networkMonitorAdapter';

describe('createNetworkMonitorAdapter', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

  async function recordNetworkStates() {
    emitNetworkState(WIFI_STATE);
    const states = [];
    createNetworkMonitorAdapter().subscribe((state) => states.push(state));
    await flushPromises();
    return states;
  }

  it('reports the current network once', async () => {
    expect(await recordNetworkStates()).toEqual([{ isConnected: true, isCellular: false }]);
  });

  it('sends no reachability request', async () => {
    await recordNetworkStates();

    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it.each([
    [{ type: 'cellular', isConnected: true, details: {} }, true, true],
    [{ type: 'none', isConnected: false, details: null }, false, false],
    [{ ...WIFI_STATE, details: { ipAddress: '198.51.100.2' } }, true, false],
  ])('reports a change to %j', async (nativeState, isConnected, isCellular) => {
    const states = await recordNetworkStates();

    emitNetworkState(nativeState);

    expect(states.slice(1)).toEqual([{ isConnected, isCellular }]);
  });

  it('ignores the loss of internet access on the same network', async () => {
    const states = await recordNetworkStates();

    emitNetworkState({ ...WIFI_STATE, isInternetReachable: false });

    expect(states).toHaveLength(1);
  });
});

describe('createAppLifecycleAdapter', () => {
  it.each([
    ['active', [[true]]],
    ['background', [[false]]],
    ['inactive', []],
  ])('converts the state %s to the listener calls %j', (state, expectedCalls) => {
    const listener = jest.fn();
    createAppLifecycleAdapter().subscribe(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState(state);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('readDeviceInfo', () => {
  it.each(OPERATING_SYSTEMS)('describes the %s build', (operatingSystem) => {
    setOperatingSystem(operatingSystem);

    expect(readDeviceInfo()).toEqual({ operatingSystem, appVersion: '1.2.3', buildNumber: '45' });
  });
});
