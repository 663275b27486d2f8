const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Prefers a package's CommonJS export, and takes its ES module export when it has no other. */
module.exports = (request, options) => {
  try {
    return resolveWithReanimated(request, options);
  } catch {
    return resolveWithReanimated(request, { ...options, conditions: ['import', 'default'] });
  }
};
