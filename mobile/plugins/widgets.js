const { writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
} = require('expo/config-plugins');

const names = require('../widgets/names.json');
const texts = require('./texts');

const IOS_TARGET = 'ExpoWidgetsTarget';
const CATALOGUE = 'Localizable.xcstrings';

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

/** iOS looks the English words up in the extension's own bundle, which Expo's `locales` miss. */
const withIosNames = (config) =>
  withXcodeProject(config, (ios) => {
    const project = ios.modResults;
    const file = path.join(ios.modRequest.platformProjectRoot, IOS_TARGET, CATALOGUE);
    writeFileSync(file, JSON.stringify(stringCatalogue(), null, 2));
    if (project.hasFile(CATALOGUE)) return ios;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: IOS_TARGET,
      filepath: CATALOGUE,
      isBuildFile: true,
    });
    const reference = Object.values(project.pbxFileReferenceSection()).find(
      (entry) => entry.path === `"${CATALOGUE}"`,
    );
    reference.lastKnownFileType = 'text.json.xcstrings';
    return ios;
  });

/** The config plugins that add the widget targets to the native projects. */
const widgetPlugins = (appId) => [
  withIosNames,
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
