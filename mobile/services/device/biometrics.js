import * as LocalAuthentication from 'expo-local-authentication';

const { SecurityLevel } = LocalAuthentication;

// The system closed the prompt, so nobody has failed.
const INTERRUPTIONS = ['system_cancel', 'app_cancel'];
// Another try with a face or finger cannot succeed, or the user asked for the passcode.
const PASSCODE_ONLY = ['lockout', 'user_fallback', 'not_available', 'not_enrolled'];

/**
 * Asks for a face or a finger, or for the device passcode where those cannot serve.
 * Gives 'passed', 'failed', 'interrupted', or 'unavailable' on a device with no screen lock.
 */
async function verify({ prompt, cancelLabel, allowPasscode }) {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'unavailable';

  const biometricsOnly = !allowPasscode && level !== SecurityLevel.SECRET;
  const { success, error } = await LocalAuthentication.authenticateAsync({
    promptMessage: prompt,
    cancelLabel,
    disableDeviceFallback: biometricsOnly,
  });
  if (success) return 'passed';
  if (INTERRUPTIONS.includes(error)) return 'interrupted';
  if (biometricsOnly && PASSCODE_ONLY.includes(error)) {
    return verify({ prompt, cancelLabel, allowPasscode: true });
  }
  return 'failed';
}

export const biometrics = {
  promptsUnasked: true,
  verify,
  /** Proves that the lock can be opened before it is turned on. */
  enrol: (texts) => verify({ ...texts, allowPasscode: true }),
};
