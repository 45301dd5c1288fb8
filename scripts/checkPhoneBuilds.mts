// Usage: tsx scripts/checkPhoneBuilds.mts <expo export directory> <expo prebuild directory>
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'Microphone', 'PhotoLibrary'];
const DEV_ONLY_SOURCE_PATTERN = /^\/(dev|server|tests|e2e)\/|\/react-native-web\//;

const [exportDirectory = '', projectDirectory = ''] = process.argv.slice(2);

async function listMatches(filePath: string, pattern: RegExp): Promise<(string | undefined)[]> {
  const text = await readFile(path.join(projectDirectory, filePath), 'utf8');
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

const sourceMapPaths = (await readdir(exportDirectory, { recursive: true })).filter((filePath) =>
  filePath.endsWith('.js.map'),
);
assert.equal(sourceMapPaths.length, 2, 'Expected one bundle for iOS and one for Android');
for (const filePath of sourceMapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(path.join(exportDirectory, filePath), 'utf8'),
  );
  assert.ok(sources.includes('/App.tsx'), `${filePath} does not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEV_ONLY_SOURCE_PATTERN.test(source)),
    [],
  );
}

assert.deepEqual(
  await listMatches(
    'android/app/src/main/AndroidManifest.xml',
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  ),
  EXPECTED_ANDROID_PERMISSIONS,
);
assert.deepEqual(
  await listMatches('ios/Conclave/Info.plist', /NS(\w+)UsageDescription/g),
  EXPECTED_IOS_PERMISSIONS,
);

console.log(
  'Both bundles hold no dev code, and the native projects ask for the expected permissions.',
);
