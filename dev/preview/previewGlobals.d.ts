import type { PreviewHandle, PreviewServices } from './previewServices';

declare global {
  interface HTMLMediaElement {
    captureStream(): MediaStream;
  }

  interface Window {
    /** Lets browser tests, screenshots and the console reach the fakes and core. */
    linnet: PreviewHandle;
    /** An init script defines this to change a fake before the app launches. */
    configureLinnet?: (services: PreviewServices) => void;
  }
}
