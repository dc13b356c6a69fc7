const onlyUsedPaper = [
  'react-native-paper/babel',
  { mappings: require.resolve('./paper-modules') },
];

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: [onlyUsedPaper] } },
};
