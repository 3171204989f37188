import { create } from 'zustand';

/** A tapped notification's target, held across the lock screen and a change of workspace. */
export const usePendingTargetStore = create(() => ({ target: null }));

/** `target` is `{ targetType, targetId, workspaceId, notificationId }`; null drops the one held. */
export const openTarget = (target) => usePendingTargetStore.setState({ target });
