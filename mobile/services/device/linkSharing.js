import { Share } from 'react-native';

import { whenInSight } from './inSight';

/** Offers a link to other apps. Gives 'copied' only where it went to the clipboard instead. */
export async function shareLink(url) {
  await whenInSight();
  // Android ignores Share's `url`, so the link travels as the message.
  await Share.share({ message: url });
  return 'offered';
}
