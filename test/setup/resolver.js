const resolveWorklets = require('react-native-worklets/jest/resolver');

/** The prebuilt entry points of these packages lack the worklet transform, so tests load their source. */
const SOURCE_PACKAGES = /@gorhom\/bottom-sheet|react-native-gesture-handler|react-native-zoom-toolkit/;

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (manifest, directory) =>
      SOURCE_PACKAGES.test(directory) && manifest['react-native']
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
