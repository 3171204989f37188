import { router } from 'expo-router';

/** A screen that was opened by a link has nothing behind it, so it goes Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
