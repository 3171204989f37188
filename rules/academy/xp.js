import { passes } from './quiz.js';

export const XP_PER_LEVEL = 500;

/** The first pass earns its score, any later attempt a tenth of it, and an earlier fail nothing. */
export function xpFor(score, { passedBefore }) {
  if (passedBefore) return Math.round(score / 10);
  return passes(score) ? score : 0;
}

export const levelFor = (xp) => Math.floor(xp / XP_PER_LEVEL) + 1;

export const xpToNextLevel = (xp) => XP_PER_LEVEL - (xp % XP_PER_LEVEL);
