const ANSI_NAMES = ['black', 'red', 'green', 'yellow', 'blue', 'purple', 'cyan', 'white'];

export const SAMPLE_THEME = {
  name: 'Harbour',
  background: '#101820',
  foreground: '#e0e8f0',
  ansiColors:
    '#202830 #f07070 #70d090 #e8c870 #70a8f0 #c890f0 #70d8e0 #c0c8d0 #707880 #ff9090 #90f0b0 #ffe890 #90c8ff #e8b0ff #90f8ff #ffffff'.split(
      ' ',
    ),
};

function formatPlistColor(fieldName: string, color: string) {
  const components = ['Red', 'Green', 'Blue'].map((component, index) => {
    const fraction = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return `<key>${component} Component</key><real>${fraction}</real>`;
  });
  return `<key>${fieldName} Color</key>\n<dict>${components.join('')}</dict>`;
}

const { name, background, foreground, ansiColors } = SAMPLE_THEME;
const schemeFieldNames = [
  ...ANSI_NAMES,
  ...ANSI_NAMES.map(hue => `bright${hue[0].toUpperCase()}${hue.slice(1)}`),
];

/** SAMPLE_THEME in each importable format. */
export const THEME_FILES = {
  ghostty: [
    ...ansiColors.map((color, index) => `palette = ${index}=${color}`),
    `background = ${background}`,
    `foreground = ${foreground}`,
  ].join('\n'),
  windowsTerminal: JSON.stringify(
    {
      name,
      background,
      foreground,
      ...Object.fromEntries(
        schemeFieldNames.map((fieldName, index) => [fieldName, ansiColors[index]]),
      ),
    },
    null,
    2,
  ),
  iterm2: [
    '<?xml version="1.0" encoding="UTF-8"?>\n<plist version="1.0"><dict>',
    ...ansiColors.map((color, index) => formatPlistColor(`Ansi ${index}`, color)),
    formatPlistColor('Background', background),
    formatPlistColor('Foreground', foreground),
    '</dict></plist>',
  ].join('\n'),
};
