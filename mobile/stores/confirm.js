import { create } from 'zustand';

export const useConfirmStore = create(() => ({ question: null, answer: null }));

/**
 * Asks `{ title, message, confirmLabel, cancelLabel, destructive, icon }` in a dialog, and
 * resolves to whether the user agreed.
 */
export const confirm = (question) =>
  new Promise((resolve) => {
    useConfirmStore.getState().answer?.(false);
    const answer = (agreed) => {
      useConfirmStore.setState({ answer: null });
      resolve(agreed);
    };
    useConfirmStore.setState({ question, answer });
  });

/** Tells `{ title, message, icon }` in a dialog, for news that must not be missed. */
export const inform = (news) => confirm({ ...news, onlyTells: true });
