const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const find = (name) => {
  const path = resolve(process.env.FIREBASE_DIR ?? __dirname, name);
  return existsSync(path) ? path : undefined;
};
const android = find('google-services.json');
const ios = find('GoogleService-Info.plist');

// Firebase's plugins fail in prebuild on a platform whose file is missing.
if (Boolean(android) !== Boolean(ios)) {
  throw new Error('Crash reports need both google-services.json and GoogleService-Info.plist.');
}

/** The Firebase project's files, or null in a build without crash reports. */
module.exports = android ? { android, ios } : null;
