import '../../apps/mobile/src/platform/installPolyfills';

import { registerApp } from '../../apps/mobile/src/registerApp';
import { createFakeBilling } from '../billing.fake';

registerApp(createFakeBilling());
