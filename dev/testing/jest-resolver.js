const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Resolves packages as Metro does, which prefers their "react-native" entry point. */
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'], exports: undefined }
        : manifest,
  });
