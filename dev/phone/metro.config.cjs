const appConfig = require('../../apps/mobile/metro.config');

// A debug build requests `index` from Metro's project root, which is the dev entry point here.
module.exports = { ...appConfig, projectRoot: __dirname };
