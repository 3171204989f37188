// Checks as much of the phone builds as can be had without Xcode or the Android SDK: the native
// projects that Expo generates, and the Hermes bundles.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleSizes, expo, mobile, MOST_BUNDLE_MB } from './native-bundles.js';
import { root } from './run.js';

const { widget } = JSON.parse(fs.readFileSync(path.join(mobile, 'widgets/names.json')));

const explained = (key, words) => new RegExp(`<key>${key}</key>\\s*<string>[^<]*${words}`);
const APP_GROUP = /<string>group\.[\w.]+<\/string>/;

const EXPECTED = {
  'ios/PackagingTracker/Info.plist': [
    explained('NSCameraUsageDescription', 'packaging labels'),
    explained('NSPhotoLibraryUsageDescription', 'packaging photo'),
    explained('NSFaceIDUsageDescription', 'unlocks the app'),
    /<key>CFBundleVersion<\/key>\s*<string>42</,
    /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
  ],
  'ios/Podfile': [/^if Gem::Version.new\(RUBY_VERSION\) </],
  'ios/PackagingTracker/PrivacyInfo.xcprivacy': [/CategoryDiskSpace/, /TypePhotosorVideos/],
  'ios/PackagingTracker/Supporting/de.lproj/InfoPlist.strings': [/NSCamera\w+ = "Die Kamera/],
  'ios/PackagingTracker/PackagingTracker.entitlements': [APP_GROUP],
  'ios/PackagingTracker.xcodeproj/project.pbxproj': [
    /product-type\.app-extension/,
    /SOURCEMAP_FILE = /,
    /CURRENT_PROJECT_VERSION = "?42/,
    // Once for the app, and once for its widget.
    /(PrivacyInfo\.xcprivacy in Resources \*\/,[^]*){2}/,
    `${widget}.swift`,
    /Localizable\.xcstrings in Resources \*\/,/,
  ],
  'ios/ExpoWidgetsTarget/Localizable.xcstrings': [/Nächster Stichtag/],
  'ios/ExpoWidgetsTarget/PrivacyInfo.xcprivacy': [/1C8F\.1/],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/ExpoWidgetsTarget/index.swift': [`${widget}\\(\\)`, /WidgetLiveActivity\(\)/],
  [`ios/ExpoWidgetsTarget/${widget}.swift`]: [/\.systemSmall/, /\.accessoryRectangular/],
  'android/app/src/main/AndroidManifest.xml': [
    `<receiver android:name=".widget.${widget}"`,
    /android:allowBackup="false"/,
    /android:scheme="packagingtracker"/,
    /hardware\.camera" android:required="false"/,
    /permission\.CAMERA"\/>/,
    /permission\.USE_BIOMETRIC"\/>/,
    /permission\.SCHEDULE_EXACT_ALARM"\/>/,
  ],
  'android/app/build.gradle': [/versionCode 42$/m, /storeFile file\(System\.getenv/],
  'android/gradle.properties': [/^AsyncStorage_db_size_in_MB=256$/m],
  'android/app/src/main/res/values-b+de/strings.xml': [/widget_name">"Nächster Stichtag/],
  [`android/app/src/main/res/xml/widgetprovider_${widget.toLowerCase()}.xml`]: [
    /updatePeriodMillis="1800000"/,
  ],
};

const FORBIDDEN = {
  // Expo's stock wording gives no reason, which App Review refuses.
  'ios/PackagingTracker/Info.plist': [/Allow \$\(PRODUCT_NAME\)/, /NSMicrophoneUsageDescription/],
  'ios/PackagingTracker/PackagingTracker.entitlements': [/aps-environment/],
  'android/app/build.gradle': [/release \{[^}]*signingConfigs\.debug/],
  'android/app/src/main/AndroidManifest.xml': [
    /usesCleartextTraffic/,
    // Any permission but these, unless it is marked for removal.
    /permission\.(?!(CAMERA|INTERNET|SCHEDULE_EXACT_ALARM|USE_BIOMETRIC|USE_FINGERPRINT|VIBRATE|BIND_REMOTEVIEWS)")\w+"(?! tools:node="remove")/,
  ],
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
  console.log(
    'The native projects have their widget targets, permissions, translations and store settings.',
  );
}

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'tracker-native-'));
try {
  checkNativeProjects(scratch);
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}

for (const [platform, megabytes] of Object.entries(bundleSizes())) {
  console.log(`The ${platform} bundle is ${megabytes.toFixed(2)} MB.`);
  assert.ok(megabytes < MOST_BUNDLE_MB, `It must stay under ${MOST_BUNDLE_MB} MB.`);
}
