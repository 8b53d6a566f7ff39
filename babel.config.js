module.exports = function (api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Bundles only the parts of Paper that are used.
      production: { plugins: ['react-native-paper/babel'] },
      test: { plugins: ['dynamic-import-node'] },
    },
  };
};
