const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'no_device_transfer';
const EXCLUDED = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  const rules = `<device-transfer>${EXCLUDED}</device-transfer>`;
  writeFileSync(
    join(folder, `${NAME}.xml`),
    `<data-extraction-rules>${rules}</data-extraction-rules>\n`,
  );
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
  return config;
}

/**
 * Since Android 12, `allowBackup: false` no longer stops the copy to a new phone. The keychain's
 * entries would arrive without the hardware key that reads them, and the app could not start.
 */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
