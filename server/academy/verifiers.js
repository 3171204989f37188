import { hashSecret } from '../platform/ids.js';

/**
 * A verifier is `async ({ productId, receipt }, context) => transactionId`, or null unless its
 * store confirms that the receipt paid for that product. The id must be the same whenever the
 * purchase is presented again, and unique across stores: it is what ties a receipt to one account.
 */
export const VERIFIERS = [verifySandboxReceipt];

async function verifySandboxReceipt({ receipt }, { config }) {
  return config.sandbox && receipt.startsWith('sandbox:') ? `sandbox:${hashSecret(receipt)}` : null;
}
