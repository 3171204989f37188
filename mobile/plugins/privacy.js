// What the app sends to its company's server, in Apple's terms. All of it serves the app alone.
const COLLECTED = [
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
  'ProductInteraction',
];

const REASONS = {
  // The app's own settings, and the timeline that it shares with its widget.
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  // Checking for room before a download, and showing the user how much there is.
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const accessed = (reasons) =>
  Object.entries(reasons).map(([category, codes]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: codes,
  }));

exports.privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: accessed(REASONS),
};

exports.widgetPrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: accessed({ UserDefaults: ['1C8F.1'] }),
};
