import { AppState } from 'react-native';

/** Takes over AppState. Gives a function that moves the app through the states passed to it. */
export function controlAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (...states) =>
    states.forEach((state) => {
      AppState.currentState = state;
      [...listeners].forEach((tell) => tell(state));
    });
}
