// LINNET_MEDIA_PROXY=off leaves the module unlinked, so a debug build needs no vcpkg.
const isLinked = process.env.LINNET_MEDIA_PROXY !== 'off';

const LINKED_PLATFORMS = {
  android: {
    cxxModuleCMakeListsPath: 'CMakeLists.txt',
    cxxModuleCMakeListsModuleName: 'linnet_media_proxy',
    cxxModuleHeaderName: 'MediaProxyModule',
  },
  ios: {},
};

module.exports = {
  dependency: { platforms: isLinked ? LINKED_PLATFORMS : { android: null, ios: null } },
};
