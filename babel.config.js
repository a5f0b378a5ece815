module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod re-exports namespaces, and @xterm/headless has static class blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
