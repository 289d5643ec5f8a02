const { palettes, radii } = require('./theme.config');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: ['app', 'components', 'dev/services'].map(
    (root) => `${__dirname}/${root}/**/*.{ts,tsx}`,
  ),
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.dark).map((name) => [
          toKebabCase(name),
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
      ),
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
      opacity: { tint: '0.14', edge: '0.35' },
    },
  },
};
