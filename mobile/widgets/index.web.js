// A browser has no widgets.
export async function refreshWidgets() {}

export const startLiveActivity = null;
