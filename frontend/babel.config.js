module.exports = function buildConfig(api) {
  // Jest evaluates the app again for each test file. With lazy imports, it evaluates only what the file uses.
  const lazyImports = api.env('test') ? () => true : undefined;

  return { presets: [['babel-preset-expo', { lazyImports }]] };
};
