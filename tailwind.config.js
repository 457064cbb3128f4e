const path = require('node:path');
const plugin = require('tailwindcss/plugin');

const palettes = require('./src/theme/colors.json');

const colorTokens = Object.keys(palettes.light);

function createColorVariables(palette) {
  return Object.fromEntries(colorTokens.map((token) => [`--color-${token}`, palette[token]]));
}

// Text is sized in rem and everything else in px, so that the root font size scales text alone,
// as the system font scale does on a phone.
function createFontSize(fontSize, lineHeight) {
  return [`${fontSize / 16}rem`, `${lineHeight / 16}rem`];
}

const spacingSteps = Array.from({ length: 129 }, (_, index) => index / 2);

module.exports = {
  content: ['src', 'dev/{controls,standIns}'].map((directory) =>
    path.join(__dirname, directory, '**/*.tsx'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Components build these class names from a ColorToken prop.
  safelist: colorTokens.flatMap((token) => [`text-${token}`, `bg-${token}`]),
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles color placeholders with gray.400.
      gray: { 400: 'var(--color-textSecondary)' },
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--color-${token})`])),
    },
    spacing: { px: '1px', ...Object.fromEntries(spacingSteps.map((n) => [n, `${n * 4}px`])) },
    borderRadius: { inner: '14px', control: '18px', card: '24px', sheet: '28px', full: '9999px' },
    fontSize: {
      display: createFontSize(30, 36),
      headline: createFontSize(24, 29),
      title: createFontSize(21, 26),
      subtitle: createFontSize(18, 25),
      button: createFontSize(17, 22),
      body: createFontSize(16, 22),
      small: createFontSize(14, 20),
      caption: createFontSize(13, 18),
      label: createFontSize(12, 16),
      tiny: createFontSize(11, 14),
    },
    extend: {
      fontFamily: {
        serif: 'Fraunces_500Medium',
        regular: 'DMSans_400Regular',
        strong: 'DMSans_600SemiBold',
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palettes.dark) },
      }),
    ),
  ],
};
