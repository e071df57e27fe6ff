const { spacing } = require('tailwindcss/defaultTheme');
const { MAX_CONTENT_WIDTH } = require('./src/constants/layout');
const { COLORS, FONTS } = require('./src/constants/theme');

// Only font sizes use rem. As on a phone, enlarging text leaves spacing as it is.
const pixelSpacing = Object.fromEntries(
  Object.keys(spacing).map(step => [
    step,
    step === 'px' ? '1px' : `${step * 4}px`,
  ]),
);

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: COLORS,
    spacing: pixelSpacing,
    fontFamily: {
      'sans-regular': [FONTS.regular],
      'sans-medium': [FONTS.medium],
      'sans-bold': [FONTS.bold],
    },
    extend: { maxWidth: { content: `${MAX_CONTENT_WIDTH}px` } },
    borderRadius: {
      badge: '8px',
      tile: '12px',
      control: '16px',
      toast: '18px',
      card: '20px',
      group: '24px',
      sheet: '28px',
      full: '9999px',
    },
  },
};
