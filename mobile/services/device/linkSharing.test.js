import { Share } from 'react-native';

import { shareLink } from './linkSharing';

it("hands the link to the phone's share sheet as text, which both platforms pass on", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(shareLink('https://tracker.example/answer/abc')).resolves.toBe('offered');
  expect(share).toHaveBeenCalledWith({ message: 'https://tracker.example/answer/abc' });
});
