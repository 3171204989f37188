import { createHash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids rise with time, which keeps bulk inserts at the end of their index. */
export const newId = () => v7();

/** An unguessable token. Store only its `hashSecret`. */
export const newSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('hex');
