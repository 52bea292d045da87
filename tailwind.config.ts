import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { PALETTES } from './src/components/theme/palette';

const variablesOf = (palette: object) =>
  Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour]));

export default {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its typings are not a module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // No screen names this class, so the dark colours would be dropped as unused.
  safelist: ['dark'],
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`])),
        // Tailwind's reset colours placeholders with this.
        gray: { 400: 'var(--muted)' },
      },
      fontFamily: { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', heavy: 'Inter_700Bold' },
      maxWidth: { phone: '30rem' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': variablesOf(PALETTES.light), '.dark:root': variablesOf(PALETTES.dark) }),
    ),
  ],
} satisfies Config;
