import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../apps/mobile/src/App';
import { createCoreLoader } from '../../apps/mobile/src/stores/coreLoader';
import { BROWSER_UI } from './browserUi';
import { connectToDevice } from './deviceClient';
import { createPreviewServices } from './previewServices';

function createRootById(elementId: string): Root {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`index.html has no element with id ${elementId}`);
  return createRoot(element);
}

const services = await createPreviewServices();
const loadCore = createCoreLoader(services);
window.linnet = { services, loadCore };
window.configureLinnet?.(services);

const parameters = new URLSearchParams(location.search);
if (parameters.has('demo')) {
  await connectToDevice('host').installDemoMusic(
    parameters.get('demo') !== 'unplayed',
    parameters.get('demoDirectory') ?? '',
  );
}

createRootById('phone').render(<App loadCore={loadCore} nativeUi={BROWSER_UI} />);

// Browser tests load a built bundle, and start the demo servers that they need themselves.
if (import.meta.hot) {
  const { DevPanel } = await import('./panel/DevPanel');
  createRootById('panel').render(<DevPanel services={services} loadCore={loadCore} />);
}
