import { get, set } from 'idb-keyval';

const CREDENTIAL_KEY = 'lock-credential';
const ES256 = -7;
const RS256 = -257;

const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));

async function withAuthenticator(ceremony) {
  if (!(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable())) {
    return 'unavailable';
  }
  try {
    await ceremony();
    return 'passed';
  } catch (error) {
    // WebAuthn refuses a page that is addressed by IP number.
    return error.name === 'SecurityError' ? 'unavailable' : 'failed';
  }
}

// The browser checks the user and offers the device's PIN by itself. The lock guards the screen
// only, so no server has to see the signature.
export const biometrics = {
  // Browsers want a tap before they show the prompt.
  promptsUnasked: false,

  enrol: ({ appName, account }) =>
    withAuthenticator(async () => {
      const credential = await navigator.credentials.create({
        publicKey: {
          challenge: randomBytes(),
          rp: { name: appName },
          user: { id: randomBytes(), name: account, displayName: account },
          pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
          authenticatorSelection: {
            authenticatorAttachment: 'platform',
            userVerification: 'required',
          },
        },
      });
      await set(CREDENTIAL_KEY, credential.rawId);
    }),

  verify: () =>
    withAuthenticator(async () =>
      navigator.credentials.get({
        publicKey: {
          challenge: randomBytes(),
          allowCredentials: [{ type: 'public-key', id: await get(CREDENTIAL_KEY) }],
          userVerification: 'required',
        },
      }),
    ),
};
