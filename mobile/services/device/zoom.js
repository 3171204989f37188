/** Zoom is counted from 1, where a page is as wide as the view. */
export const MAX_ZOOM = 5;

const STEP = 1.5;

export const limitZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(1, zoom));

export const stepZoom = (zoom, direction) => limitZoom(zoom * STEP ** direction);
