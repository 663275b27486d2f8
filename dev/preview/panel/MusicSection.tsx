import type { Core } from '@linnet/core';
import type { ReactNode } from 'react';
import { connectToDevice } from '../deviceClient';
import type { PreviewHandle } from '../previewServices';

async function addDemoMusic(core: Core): Promise<void> {
  await core.roots.addFolder({ bookmark: await connectToDevice('host').copyDemoMusic() });
}

function resetDevice(): void {
  localStorage.clear();
  location.assign('/');
}

export function MusicSection({ loadCore }: PreviewHandle): ReactNode {
  return (
    <section>
      <h2>Linnet preview</h2>
      <p>Escape acts as Android’s Back button. Hold a click for a long press.</p>
      <button onClick={() => void loadCore().then(addDemoMusic)}>Add demo music</button>
      <button onClick={resetDevice}>Fresh install</button>
    </section>
  );
}
