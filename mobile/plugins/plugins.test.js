import { execFileSync } from 'node:child_process';

import { withReleaseSigning } from './android';
import { withRubyCheck } from './ios';

const TEMPLATE = require.resolve('expo/template.tgz');

const fromTemplate = (file) => String(execFileSync('tar', ['-xzOf', TEMPLATE, `package/${file}`]));

/** What a plugin makes of a file. A second prebuild gives it its own result. */
async function applied(plugin, [platform, mod], contents) {
  const { mods } = plugin({});
  const { modResults } = await mods[platform][mod]({ modResults: { contents }, modRequest: {} });
  return modResults.contents;
}

it('stops CocoaPods on Ruby 2.6 before autolinking, and names the fix', async () => {
  const apply = (contents) => applied(withRubyCheck, ['ios', 'podfile'], contents);
  const podfile = await apply(fromTemplate('ios/Podfile'));
  expect(podfile.slice(0, podfile.indexOf('autolinking'))).toMatch(
    /RUBY_VERSION\) < Gem::Version.new\('2\.7'\)\s+abort .*brew install cocoapods/s,
  );
  expect(await apply(podfile)).toBe(podfile);
});

it('never signs an Android release with the debug key', async () => {
  const apply = (contents) => applied(withReleaseSigning, ['android', 'appBuildGradle'], contents);
  const gradle = await apply(fromTemplate('android/app/build.gradle'));
  expect(gradle.match(/\w+(?= \{[^{}]*signingConfigs\.debug)/g)).toEqual(['debug']);
  expect(gradle).toContain("storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')");
  expect(await apply(gradle)).toBe(gradle);
  await expect(apply('android {}')).rejects.toThrow(/release signing/);
});
