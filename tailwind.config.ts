import type { Config } from 'tailwindcss';
import { colorNames, cssName, layout } from './src/ui/theme/tokens';

export default {
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        colorNames.map(cssName).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    extend: {
      borderRadius: { tile: '14px', card: '20px', sheet: '28px' },
      maxWidth: { column: `${layout.column}px`, desk: `${layout.desk}px` },
      spacing: { gutter: `${layout.gutter}px` },
    },
  },
} satisfies Config;
