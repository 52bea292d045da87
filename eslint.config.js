const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

// An import goes down this list, never up.
const LAYERS = [
  ['features', 'deferred'],
  ['providers'],
  ['components'],
  ['store'],
  ['sync'],
  ['db', 'api'],
  ['lib'],
  ['i18n'],
  ['domain'],
  ['libraries'],
];

const layerZones = LAYERS.flatMap((names, depth) => {
  const above = [
    './app',
    './server',
    ...LAYERS.slice(0, depth).flatMap((layer) => layer.map((name) => `./src/${name}`)),
  ];
  return names.map((name) => ({ target: `./src/${name}`, from: above }));
});

const features = require('node:fs').readdirSync(`${__dirname}/src/features`);

const featureZones = features.map((name) => ({
  target: `./src/features/${name}`,
  from: './src/features',
  except: [`./${name}`, ...features.flatMap((other) => [`./${other}/index.ts`, `./${other}/deferred.ts`])],
  message: "Take it from that feature's index.ts or deferred.ts.",
}));

const TEXT_NAME = '/^(aria-label|accessible[A-Z].*|label|.*Label|title|text|hint|detail|placeholder|yes|no)$/';
const WORDS = '/[A-Za-z]{2}/';
const textPlaces = [
  'JSXElement > JSXExpressionContainer',
  `JSXAttribute[name.name=${TEXT_NAME}]`,
  `JSXAttribute[name.name=${TEXT_NAME}] > JSXExpressionContainer`,
  `Property[key.name=${TEXT_NAME}]`,
];
const literalText = [
  `JSXText[value=${WORDS}]`,
  `CallExpression[callee.name=/^(showToastMessage|showDone|leaveWithMessage)$/] > Literal`,
  ...textPlaces.flatMap((place) => [
    `${place} > Literal[value=${WORDS}]:not(.key)`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORDS}]`,
    `${place} > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
  ]),
];

const DIRECT_WRITE = [
  'CallExpression > MemberExpression[property.name=/^(put|putTombstones)$/]',
  "MemberExpression[object.name='tx'][property.name=/^(remove|generate|store)$/]",
].join(', ');

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...featureZones, { target: './server', from: './src', except: ['./domain'] }],
        },
      ],
    },
  },
  {
    files: ['{app,src,server,plugins,modules}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['{app,src/features,src/providers,src/components}/**/*.{ts,tsx}'],
    ignores: ['src/components/display/AppText.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: literalText.join(', '), message: 'Put text in the catalogues.' },
        { selector: DIRECT_WRITE, message: 'Write through a command in src/db/commands.' },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/libraries/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@reduxjs/toolkit|drizzle-orm|react-i18next|uuid|victory-native|zod)(/|$)',
              message: 'Take it from src/libraries, or the bundle gets a second copy.',
            },
          ],
        },
      ],
    },
  },
  { files: ['*.js', '{scripts,tests,bench}/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
