/** The address of a library file that the browser build ships beside the app. */
export const vendorUrl = (path) =>
  new URL(`${process.env.EXPO_BASE_URL}/vendor/${path}`, window.location.origin).href;
