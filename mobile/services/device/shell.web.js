const JUST_OPENED_MS = 15_000;

/** Installs the service worker that lets the app start offline. */
export function keepAppOnDevice() {
  if (__DEV__ || !navigator.serviceWorker) return;
  if (navigator.serviceWorker.controller) {
    // A new build takes over at once only if nobody can have typed anything yet.
    navigator.serviceWorker.addEventListener('controllerchange', () => {
      const untouched = !navigator.userActivation?.hasBeenActive;
      if (untouched && performance.now() < JUST_OPENED_MS) window.location.reload();
    });
  }
  // Without the worker the app still runs, online only.
  navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(() => {});
}

export function announceLanguage(language) {
  document.documentElement.lang = language;
}
