import { create } from 'zustand';

export const useToastStore = create(() => ({ current: null }));

const show = (tone) => (message) => useToastStore.setState({ current: { tone, message } });

/** One at a time: a new toast replaces the old. */
export const toast = {
  success: show('success'),
  error: show('danger'),
  info: show('neutral'),
  dismiss: () => useToastStore.setState({ current: null }),
};
