// Checks as much of the phone builds as can be had without Xcode or the Android SDK: the native
// projects that Expo generates, and the Hermes bundles.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { node, root } from './run.js';

const MOST_BUNDLE_MB = 8;

const mobile = path.join(root, 'mobile');
const require = createRequire(path.join(mobile, 'package.json'));
const { widget } = require('./widgets/names.json');

const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_GIT_STATUS: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://tracker.example',
};

const expo = (cwd, ...args) =>
  assert.ok(
    node([require.resolve('expo/bin/cli'), ...args], { cwd, env }),
    `expo ${args[0]} failed`,
  );

const explained = (key, words) => new RegExp(`<key>${key}</key>\\s*<string>[^<]*${words}`);
const APP_GROUP = /<string>group\.[\w.]+<\/string>/;

const EXPECTED = {
  'ios/PackagingTracker/Info.plist': [
    explained('NSCameraUsageDescription', 'packaging labels'),
    explained('NSPhotoLibraryUsageDescription', 'packaging photo'),
    explained('NSFaceIDUsageDescription', 'unlocks the app'),
    /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
  ],
  'ios/PackagingTracker/PackagingTracker.entitlements': [APP_GROUP],
  'ios/PackagingTracker.xcodeproj/project.pbxproj': [
    /product-type\.app-extension/,
    `${widget}.swift`,
  ],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/ExpoWidgetsTarget/index.swift': [`${widget}\\(\\)`, /WidgetLiveActivity\(\)/],
  [`ios/ExpoWidgetsTarget/${widget}.swift`]: [/\.systemSmall/, /\.accessoryRectangular/],
  'android/app/src/main/AndroidManifest.xml': [
    `<receiver android:name=".widget.${widget}"`,
    /permission\.CAMERA"\/>/,
    /permission\.USE_BIOMETRIC"\/>/,
    /permission\.SCHEDULE_EXACT_ALARM"\/>/,
  ],
  [`android/app/src/main/res/xml/widgetprovider_${widget.toLowerCase()}.xml`]: [
    /updatePeriodMillis="1800000"/,
  ],
};

const FORBIDDEN = {
  // Expo's stock wording gives no reason, which App Review refuses.
  'ios/PackagingTracker/Info.plist': [/Allow \$\(PRODUCT_NAME\)/, /NSMicrophoneUsageDescription/],
  'android/app/src/main/AndroidManifest.xml': [/permission\.(RECORD_AUDIO|READ_MEDIA_IMAGES)"\/>/],
};

function checkNativeProjects(scratch) {
  // Prebuild writes into the project, its package.json included.
  const project = path.join(scratch, 'mobile');
  const generated = /^(node_modules|ios|android|\..*)$/;
  fs.cpSync(mobile, project, {
    recursive: true,
    filter: (source) => !generated.test(path.relative(mobile, source)),
  });
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  expo(project, 'prebuild', '--no-install');

  for (const [patternsByFile, wanted] of [
    [EXPECTED, true],
    [FORBIDDEN, false],
  ]) {
    for (const [file, patterns] of Object.entries(patternsByFile)) {
      const text = fs.readFileSync(path.join(project, file), 'utf8');
      for (const pattern of patterns) {
        const found = new RegExp(pattern).test(text);
        assert.equal(found, wanted, `${file} ${found ? 'holds' : 'lacks'} ${pattern}`);
      }
    }
  }
  console.log('The native projects have their widget targets and permission texts.');
}

function checkBundles(output) {
  expo(mobile, 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', output);
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json')));
  for (const platform of ['ios', 'android']) {
    const megabytes = fs.statSync(path.join(output, fileMetadata[platform].bundle)).size / 1e6;
    console.log(`The ${platform} bundle is ${megabytes.toFixed(1)} MB.`);
    assert.ok(megabytes < MOST_BUNDLE_MB, `It must stay under ${MOST_BUNDLE_MB} MB.`);
  }
}

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'tracker-native-'));
// Expo exports only to a folder inside the project.
const bundles = path.join(mobile, '.expo/native-bundles');
try {
  checkNativeProjects(scratch);
  checkBundles(bundles);
} finally {
  for (const folder of [scratch, bundles]) fs.rmSync(folder, { recursive: true, force: true });
}
