module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Keeps Paper's unused components out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro understands import(); jest needs it rewritten.
    test: { plugins: ['dynamic-import-node'] },
  },
};
