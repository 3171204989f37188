/** A component with no level is sales packaging. */
export const PACKAGING_LEVELS = ['sales', 'grouped', 'transport'];
