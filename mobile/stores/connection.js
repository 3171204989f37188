import { create } from 'zustand';

export const useConnectionStore = create(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOnline = (state = useConnectionStore.getState()) =>
  state.hasNetwork && state.serverAnswers;
