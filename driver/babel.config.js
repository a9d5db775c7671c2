module.exports = (api) => {
  api.cache(true);
  // Paper's plugin keeps its unused components out of the bundle.
  return { presets: ['babel-preset-expo'], env: { production: { plugins: ['react-native-paper/babel'] } } };
};
