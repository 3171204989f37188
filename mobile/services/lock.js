import { AppState } from 'react-native';

import { i18n } from '../localization';
import { useLockStore } from '../stores/lock';
import { useSessionStore } from '../stores/session';
import { useSettingsStore } from '../stores/settings';
import { hideFromAppSwitcher } from './device/appSwitcher';
import { biometrics } from './device/biometrics';
import { changeSettings } from './settings';

const AWAY_MS = 5 * 60_000;
export const FAILURES_BEFORE_PASSCODE = 3;

const { getState, setState } = useLockStore;
let backgroundSince = null;
let prompting = false;

const isEnabled = () => useSettingsStore.getState().lockEnabled;
const shieldIfEnabled = () => isEnabled() && hideFromAppSwitcher(true).catch(() => {});
const isGuarded = () => isEnabled() && useSessionStore.getState().status === 'signedIn';

const promptTexts = () => ({ prompt: i18n.t('lock:prompt'), cancelLabel: i18n.t('cancel') });

function open() {
  // Android's passcode screen sends the app to the background, and that time must not count.
  backgroundSince = null;
  setState({ locked: false, failures: 0, outcome: null });
}

// The Face ID prompt and the notification shade make the app inactive, which is not time away.
function followAppState(state) {
  if (state === 'background') backgroundSince ??= Date.now();
  if (state !== 'active') return setState({ concealed: isGuarded() });

  shieldIfEnabled();
  const away = backgroundSince === null ? 0 : Date.now() - backgroundSince;
  backgroundSince = null;
  // A clock that was set back must not keep the app open.
  const due = isGuarded() && (away >= AWAY_MS || away < 0);
  setState({ concealed: false, locked: getState().locked || due });
}

/** Call it once the settings are restored, and before the session is. Gives a stop. */
export function startLock() {
  setState({ locked: isEnabled() });
  shieldIfEnabled();

  const appState = AppState.addEventListener('change', followAppState);
  // From the sign-in screen, the password is the way in.
  const stopSession = useSessionStore.subscribe(({ status }) => status === 'signedOut' && open());
  return () => {
    appState?.remove();
    stopSession();
  };
}

export async function unlock() {
  if (prompting) return;
  prompting = true;
  const { failures } = getState();
  const outcome = await biometrics
    .verify({ ...promptTexts(), allowPasscode: failures >= FAILURES_BEFORE_PASSCODE })
    .catch(() => 'failed');
  prompting = false;
  if (outcome === 'passed') open();
  else setState({ outcome, failures: failures + Number(outcome === 'failed') });
}

/** The lock goes on only once the user has shown that they can open it. Gives the outcome. */
export async function switchLock(lockEnabled) {
  if (lockEnabled) {
    const account = useSessionStore.getState().user.email;
    const outcome = await biometrics.enrol({
      ...promptTexts(),
      appName: i18n.t('appName'),
      account,
    });
    if (outcome !== 'passed') return outcome;
  }
  await changeSettings({ lockEnabled });
  await hideFromAppSwitcher(lockEnabled);
  return 'passed';
}
