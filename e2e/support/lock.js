/** Gives the device a fingerprint reader. `recognise(false)` makes it turn the user down. */
export async function addAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    recognise: (isUserVerified) =>
      session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

// Chromium under test never hides a page by itself.
const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** Leaves the app and comes back. The page needs `page.clock` installed. */
export async function stayAway(page, minutes) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(minutes * 60_000);
  await setVisibility(page, 'visible');
}
