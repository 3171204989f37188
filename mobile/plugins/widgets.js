const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { default: plist } = require('@expo/plist');
const {
  AndroidConfig,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
} = require('expo/config-plugins');

const names = require('../widgets/names.json');
const { widgetPrivacyManifest } = require('./privacy');
const texts = require('./texts');

const IOS_TARGET = 'ExpoWidgetsTarget';

const androidStrings = (words) => ({ widget_name: words.widgetName, widget_about: words.widget });

/** Android needs each translated string in its default file too. */
const withAndroidNames = (config) =>
  withStringsXml(config, (strings) => {
    const items = Object.entries(androidStrings(texts.en)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    strings.modResults = AndroidConfig.Strings.setStringItem(items, strings.modResults);
    return strings;
  });

function stringCatalogue() {
  const inEachLanguage = (key) =>
    Object.entries(texts).map(([language, words]) => [
      language,
      { stringUnit: { state: 'translated', value: words[key] } },
    ]);
  const strings = ['widgetName', 'widget'].map((key) => [
    texts.en[key],
    { extractionState: 'manual', localizations: Object.fromEntries(inEachLanguage(key)) },
  ]);
  return { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
}

/**
 * The extension is a bundle of its own, which Expo's `locales` and `privacyManifests` miss. iOS
 * looks the English words up in its catalogue.
 */
const IOS_RESOURCES = [
  {
    name: 'Localizable.xcstrings',
    type: 'text.json.xcstrings',
    text: JSON.stringify(stringCatalogue(), null, 2),
  },
  { name: 'PrivacyInfo.xcprivacy', type: 'text.xml', text: plist.build(widgetPrivacyManifest) },
];

const withIosResources = (config) =>
  withXcodeProject(config, (ios) => {
    const project = ios.modResults;
    for (const { name, text } of IOS_RESOURCES) {
      writeFileSync(path.join(ios.modRequest.platformProjectRoot, IOS_TARGET, name), text);
    }
    if (project.hasFile(IOS_RESOURCES[0].name)) return ios;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    for (const { name, type } of IOS_RESOURCES) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        targetUuid,
        groupName: IOS_TARGET,
        filepath: name,
        isBuildFile: true,
      });
      const reference = Object.values(project.pbxFileReferenceSection()).find(
        (entry) => entry.path === `"${name}"`,
      );
      reference.lastKnownFileType = type;
    }
    return ios;
  });

/** The config plugins that add the widget targets to the native projects. */
const widgetPlugins = (appId) => [
  withIosResources,
  withAndroidNames,
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widgets`,
      groupIdentifier: `group.${appId}`,
      widgets: [
        {
          name: names.widget,
          displayName: texts.en.widgetName,
          description: texts.en.widget,
          contentMarginsDisabled: true,
          supportedFamilies: [
            'systemSmall',
            'systemMedium',
            'accessoryRectangular',
            'accessoryInline',
          ],
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          name: names.widget,
          label: '@string/widget_name',
          description: '@string/widget_about',
          minWidth: '180dp',
          minHeight: '110dp',
          targetCellWidth: 3,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: 30 * 60_000,
        },
      ],
    },
  ],
];

module.exports = { androidStrings, widgetPlugins };
