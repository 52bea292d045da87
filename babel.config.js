module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest can't run import() by itself.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
