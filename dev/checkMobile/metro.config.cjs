const appConfig = require('../../apps/mobile/metro.config');

// React Native's startup module needs a device, so the bundle of core omits it.
module.exports = {
  ...appConfig,
  serializer: { ...appConfig.serializer, getModulesRunBeforeMainModule: () => [] },
};
