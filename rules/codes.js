/** What two SKU codes, part codes or supplier names share when they differ only in letter case. */
export const matchKey = (text) => text.trim().normalize('NFC').toLowerCase();
