// Where each of Paper's exports lives. Its own list lacks the themes, and one miss bundles it all.
const paper = require('react-native-paper/lib/mappings.json');

const themes = ['MD3DarkTheme', 'MD3LightTheme'].map((name) => [
  name,
  { path: 'lib/module/styles/themes', name },
]);

module.exports = { ...paper, mappings: { ...paper.mappings, ...Object.fromEntries(themes) } };
