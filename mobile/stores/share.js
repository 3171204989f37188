import { create } from 'zustand';

const CLOSING_MS = 1000;

/** `step` outlives `visible`, so that the dialog keeps its words as it fades. */
export const useShareStore = create(() => ({ step: null, visible: false, onHidden: null }));

const { getState, setState } = useShareStore;

export const shareDialog = {
  /**
   * Shows `{ icon, tone, title, fileName, notes, options }`, and resolves to the chosen option's
   * `value`, or to null.
   */
  ask: (question) =>
    new Promise((resolve) =>
      setState({
        visible: true,
        step: { ...question, choose: resolve, cancel: () => resolve(null) },
      }),
    ),

  /** Shows `{ title, fileName, progress: { received, total }, cancel }`. */
  wait: (step) => setState({ visible: true, step }),

  /** Resolves once the dialog has gone: iOS drops a share sheet that opens over a closing one. */
  async close() {
    if (!getState().visible) return;
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, CLOSING_MS);
      const onHidden = () => resolve(clearTimeout(timer));
      setState({ visible: false, onHidden });
    });
  },
};
