// Checks the native configuration and builds both Hermes bundles. Needs no platform SDK.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo.mjs';

const folder = mkdtempSync(join(tmpdir(), 'ngo-native-'));

function checkConfig({ mapKey, firebase }) {
  const env = { FIREBASE_DIR: folder, GOOGLE_MAPS_API_KEY: mapKey };
  const config = JSON.parse(
    expo(['config', '--type', 'introspect', '--json'], { env, capture: true }),
  );
  const { android, ios } = config._internal.modResults;
  const [application] = android.manifest.manifest.application;
  const key = application['meta-data'].find(({ $ }) => $['android:name'].endsWith('geo.API_KEY'));
  const cipher = android.gradleProperties.find(({ key }) => key === 'expo.sqlite.useSQLCipher');

  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/no_device_transfer');
  assert.equal(cipher.value, 'true');
  assert.equal(ios.podfileProperties['expo.sqlite.useSQLCipher'], 'true');
  assert.match(ios.infoPlist.NSLocationWhenInUseUsageDescription, /Use my location/);
  assert.equal(key?.$['android:value'], mapKey);
  assert.equal(config.plugins.includes('@react-native-firebase/crashlytics'), firebase);
  console.log(`The configuration holds ${firebase ? 'with' : 'without'} map key and Firebase.`);
}

function bundle() {
  const output = '.expo/native';
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo(['export', '-p', 'android', '-p', 'ios', '--output-dir', output, ...flags]);
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    console.log(`${platform}: ${statSync(join(output, fileMetadata[platform].bundle)).size} bytes`);
  }
}

try {
  checkConfig({ mapKey: undefined, firebase: false });
  writeFileSync(join(folder, 'google-services.json'), '{}');
  writeFileSync(join(folder, 'GoogleService-Info.plist'), '<plist version="1.0"><dict/></plist>');
  checkConfig({ mapKey: 'sample-key', firebase: true });
  bundle();
} finally {
  rmSync(folder, { recursive: true });
}
