import en from './en.js';

/** By language. They live here because the app's viewer and the server's PDF share them. */
export const LABELS = { en };
