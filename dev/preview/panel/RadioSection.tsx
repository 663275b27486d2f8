import type { ReactNode } from 'react';
import { showErrorToast, showToast } from '../../../apps/mobile/src/stores/toasts';
import { getDemoStations } from '../../demo/demoStations';
import type { PreviewHandle } from '../previewServices';

interface RadioSectionProps extends PreviewHandle {
  /** The origin of the demo radio server. */
  origin: string;
}

export function RadioSection({ loadCore, origin }: RadioSectionProps): ReactNode {
  const { hlsStation, icyStation, membersStation, stationListUrl } = getDemoStations(origin);

  async function addDemoStations(): Promise<void> {
    const { premium, radio, settings } = await loadCore();
    if (!settings.store.getState().premium) await premium.buyPremium();
    await Promise.all([radio.addStation(hlsStation), radio.addStation(icyStation)]);
    showToast('The demo stations are under Home, Radio');
  }

  return (
    <section>
      <h2>Radio</h2>
      <p>
        HLS: <code>{hlsStation.url}</code>
        <br />
        With song titles: <code>{icyStation.url}</code>
      </p>
      <p>
        With a password: <code>{membersStation.url}</code>
      </p>
      <button onClick={() => void addDemoStations().catch(showErrorToast)}>
        Add demo stations
      </button>
      <button onClick={() => location.assign(stationListUrl)}>Download a PLS</button>
    </section>
  );
}
