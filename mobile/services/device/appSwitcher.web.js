// A page has no say in its tab's preview, beyond the cover that the lock draws when it is hidden.
export async function hideFromAppSwitcher() {}
