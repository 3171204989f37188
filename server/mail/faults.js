/** Replies that name the recipient's mailbox, whatever else they say. */
const NO_SUCH_MAILBOX = /\b5\.1\.(?:[1236]|10)\b/;

/** What mail servers say when the fault is the sender's. The first match names it. */
const SENDER_FAULTS = {
  login: /^53[0458]\b|\b5\.7\.57\b|authentication (?:is )?required|not authenticated/i,
  sender:
    /SendAsDenied|\bsend as\b|\b5\.(?:1\.[78]|7\.60|2\.25[23])\b|sender (?:address |verify |is )?(?:rejected|failed|denied|not)|not (?:owned|verified)|verified sender/i,
  relay: /\b5\.7\.64\b|relay\w* (?:\w+ )?(?:denied|prohibited|not)|(?:not|unable)\b.{0,20} relay/i,
  quota:
    /\b5\.(?:4\.5|2\.25\d|1\.90|7\.23\d)\b|^554[ -]5\.2\.0\b|STOREDRV\.Submission|(?:sending|submission) (?:quota|limit|rate)/i,
};

/** Faults that would meet every other mail too, and that only the installation can mend. */
export const isSenderFault = (fault) => fault in SENDER_FAULTS;

/**
 * Whose fault a failed attempt was: one of the sender's (`login`, `sender`, `relay`, `quota`),
 * `unreachable`, `temporary`, or `refused` when this very mail will never be taken.
 */
export function faultOf({ code, command, response = '', responseCode }) {
  if (['EAUTH', 'ENOAUTH', 'ETLS'].includes(code)) return 'login';
  // A reply quotes addresses, whose words mean nothing.
  const reply = response.replace(/\S+@\S+/g, '');
  const named = Object.keys(SENDER_FAULTS).find((fault) => SENDER_FAULTS[fault].test(reply));
  if (named && !NO_SUCH_MAILBOX.test(reply)) return named;
  if (!['EENVELOPE', 'EMESSAGE'].includes(code) || [421, 432].includes(responseCode))
    return 'unreachable';
  if (responseCode < 500) return 'temporary';
  const tooLarge = responseCode === 552 || code === 'EMESSAGE';
  return command === 'MAIL FROM' && !tooLarge ? 'sender' : 'refused';
}
