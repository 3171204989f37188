import Bowser from 'bowser';

/** Such as "Firefox, Windows", so that a person can tell their devices apart. Null if unknown. */
export function deviceNameIn({ 'user-agent': agent }) {
  if (!agent) return null;
  const { browser, os } = Bowser.parse(agent.slice(0, 300));
  return os.name ? [browser.name, os.name].filter(Boolean).join(', ').slice(0, 100) : null;
}
