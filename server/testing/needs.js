import { canMount } from './small-disk.js';

/** A `skip` value for a test that needs something absent. CI sets REQUIRE_ALL_TESTS, and allows none. */
export function skipWithout(value, what) {
  if (value) return false;
  if (process.env.REQUIRE_ALL_TESTS) throw new Error(`This run needs ${what}.`);
  return `needs ${what}`;
}

export const samplesDir = process.env.SAMPLES_DIR;
export const needsSamples = () => ({
  skip: skipWithout(samplesDir, 'the outside samples in SAMPLES_DIR'),
});
export const needsPostgres = () => ({
  skip: skipWithout(process.env.TEST_DATABASE_URL, 'PostgreSQL at TEST_DATABASE_URL'),
});
export const needsSmallDisk = () => ({
  skip: skipWithout(canMount(), 'the right to mount a tmpfs, which root has on Linux'),
});
