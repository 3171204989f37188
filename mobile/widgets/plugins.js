const names = require('./names.json');

const title = 'Next regulatory date';
const description = 'The next date of the EU packaging regulation.';

/** The config plugins that add the widget targets to the native projects. */
module.exports = (appId) => [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appId}.widgets`,
      groupIdentifier: `group.${appId}`,
      widgets: [
        {
          name: names.widget,
          displayName: title,
          description,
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
          label: title,
          description,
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
