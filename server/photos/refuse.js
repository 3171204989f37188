import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { Refusal } from '../platform/errors.js';

export const refuse = (code, status = 400) =>
  new Refusal(status, `photos:errors.${code}`, { values: PHOTO_LIMITS });
