import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { ServerLogin } from '../../demo/demoWebDavServer';
import { callService } from '../deviceClient';
import type { PreviewHandle } from '../previewServices';
import { Toggle } from './Toggle';

const SLOW_BYTES_PER_SECOND = 20_000;

function callDemoServer(methodName: string, ...args: unknown[]): Promise<unknown> {
  return callService('demoWebDav', methodName, args);
}

export function ServerSection({ services: { networkMonitor } }: PreviewHandle): ReactNode {
  const { isConnected, isCellular } = useStore(networkMonitor.store);
  const [login, setLogin] = useState<ServerLogin | null>(null);
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    // A reload ends airplane mode, which the server would otherwise remember.
    void callDemoServer('setReachable', true);
    void callDemoServer('getLogin').then((value) => setLogin(value as ServerLogin));
  }, []);
  useEffect(() => {
    void callDemoServer('setBytesPerSecond', isSlow ? SLOW_BYTES_PER_SECOND : null);
  }, [isSlow]);

  async function setAirplaneMode(isEnabled: boolean): Promise<void> {
    await callDemoServer('setReachable', !isEnabled);
    networkMonitor.store.setState({ isConnected: !isEnabled });
  }

  if (!login) return null;
  return (
    <section>
      <h2>Demo WebDAV server</h2>
      <p>
        Address <code>{login.url}</code>
        <br />
        Username <code>{login.username}</code>, password <code>{login.password}</code>
      </p>
      <Toggle
        label="Airplane mode"
        isChecked={!isConnected}
        onChange={(isChecked) => void setAirplaneMode(isChecked)}
      />
      <Toggle
        label="Mobile data"
        isChecked={isCellular}
        onChange={(isChecked) => networkMonitor.store.setState({ isCellular: isChecked })}
      />
      <Toggle label="Slow server" isChecked={isSlow} onChange={setIsSlow} />
      <button onClick={() => void callDemoServer('replaceCertificate')}>Replace certificate</button>
    </section>
  );
}
