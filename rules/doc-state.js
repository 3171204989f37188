export const DOC_STATES = ['missing', 'draft', 'issued', 'expired'];

/** An issued DoC holds through its valid-until day, and counts as expired from the next. */
export const docStateOn = ({ docState, docValidUntil }, today) =>
  docState === 'issued' && docValidUntil && docValidUntil < today ? 'expired' : docState;
