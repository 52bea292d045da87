const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      define: { 'import.meta.url': JSON.stringify(require('node:url').pathToFileURL(sourcefile).href) },
      sourcemap: 'inline',
      supported: { 'dynamic-import': false },
    }),
};
