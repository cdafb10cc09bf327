module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      // Only the release entry reads build settings. The build fails if TOLI_API_URL is unset.
      test: (filePath) => filePath === require.resolve('./index.js'),
      plugins: [['module:react-native-dotenv', { allowUndefined: false, quiet: true }]],
    },
  ],
};
