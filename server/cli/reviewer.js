import { InvalidArgumentError } from 'commander';
import { isEmailAddress } from '../platform/email-address.js';

function asReviewer(email) {
  if (!isEmailAddress(email.trim())) throw new InvalidArgumentError('Give an email address.');
  return { email: email.trim().toLowerCase() };
}

export const BY_OPTION = ['--by <email>', 'the reviewer, whom the record then names', asReviewer];
