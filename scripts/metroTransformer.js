// Metro keeps all of a library, whatever the app uses. A file in src/libraries names the exports that it does use,
// and is handed to Metro with only their code bundled into it.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { dirname, join } = require('node:path');

const { buildSync } = require('esbuild');

const { dependencies, devDependencies } = require('../package.json');

const expoTransformer = createRequire(require.resolve('expo/package.json'))('@expo/metro-config/babel-transformer');

function usedCodeOf({ filename, src, options }) {
  const { outputFiles } = buildSync({
    absWorkingDir: options.projectRoot,
    entryPoints: [filename],
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'browser',
    define: { 'process.env.NODE_ENV': JSON.stringify(options.dev ? 'development' : 'production') },
    // The app's other libraries, React among them, must stay one copy.
    external: Object.keys({ ...dependencies, ...devDependencies }).filter(
      (name) => !new RegExp(`'${name}['/]`).test(src),
    ),
    // React Compiler is for the app's own code.
    banner: { js: "'use no memo';" },
  });
  return outputFiles[0].text;
}

exports.transform = (file) =>
  expoTransformer.transform(
    dirname(file.filename) === join('src', 'libraries')
      ? { ...file, filename: `${file.filename}.js`, src: usedCodeOf(file) }
      : file,
  );

// An upgraded library changes the result, though its file here stays the same.
exports.getCacheKey = () =>
  createHash('sha1')
    .update(readFileSync(require.resolve('../package-lock.json')))
    .digest('hex');
