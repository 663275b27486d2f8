// The entry point that checkHermesGlobals.ts bundles: the phone's polyfills, and core without the UI.
import '../../apps/mobile/src/platform/installPolyfills';

import * as coreOperations from './coreOperations';

globalThis.coreOperations = coreOperations;
