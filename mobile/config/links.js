/** The publisher's pages, which the stores require. A build without one shows no link to it. */
export const PUBLISHER_PAGES = {
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  support: process.env.EXPO_PUBLIC_SUPPORT_URL,
};
