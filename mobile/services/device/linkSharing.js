import { Share } from 'react-native';

/** Offers a link to other apps. Gives 'copied' only where it went to the clipboard instead. */
export async function shareLink(url) {
  // Android ignores Share's `url`, so the link travels as the message.
  await Share.share({ message: url });
  return 'offered';
}
