import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';

const introspect = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
const resolved = execFileSync(process.execPath, introspect, { env: { ...process.env, EXPO_OFFLINE: '1' } });
const { ios, android } = JSON.parse(resolved)._internal.modResults;
const { manifest } = android.manifest;

/** Android adds what each library's own manifest asks for, unless ours removes it. */
function askedByLibraries() {
  const { devDependencies } = JSON.parse(fs.readFileSync('package.json'));
  return Object.keys(devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(fs.existsSync)
    .flatMap((file) => fs.readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

test('Android asks for only the permissions in use, and backs nothing up', () => {
  const asked = new Set(askedByLibraries());
  for (const { $ } of manifest['uses-permission']) {
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  }
  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    // expo-screen-capture registers for screenshots at start-up, which needs this from Android 14 on.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS explains only the permissions in use, in our own discreet words', () => {
  const sentences = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(sentences.map(([key]) => key.match(/^NS(.*)UsageDescription$/)[1]).sort(), [
    'Camera',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
  ]);
  for (const [, sentence] of sentences) assert.doesNotMatch(sentence, /PRODUCT_NAME|naturis|nud/i);
});
