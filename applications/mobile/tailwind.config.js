const { palettes } = require('./src/shared/theme/palettes');

const variablesOf = (palette) => ({
  ':root': Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
});

module.exports = {
  content: ['./app/**/*.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  // Otherwise every element of the page is given some fifty variables, which the browser works out one by one.
  experimental: { optimizeUniversalDefaults: true },
  // Its reset also styles a ::before and an ::after for each. browser.css has the little of it that is needed.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    extend: { maxWidth: { page: '720px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ...variablesOf(palettes.light), '@media (prefers-color-scheme: dark)': variablesOf(palettes.dark) }),
  ],
};
