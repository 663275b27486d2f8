import './src/platform/installPolyfills';

import { createBillingAdapter } from './src/platform/billingAdapter';
import { registerApp } from './src/registerApp';

registerApp(createBillingAdapter());
