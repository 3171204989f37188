/** A phone holds the app's own files already, and its store delivers the updates. */
export function keepAppOnDevice() {}

/** The system reads the language of a native screen from the app's locale. */
export function announceLanguage() {}
