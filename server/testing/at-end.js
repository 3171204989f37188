const stepsOf = new WeakMap();

async function runAll(steps) {
  try {
    await steps.pop()();
  } finally {
    if (steps.length > 0) await runAll(steps);
  }
}

/**
 * Cleans up after a test, the latest step first, so that a server stops before its folder goes.
 * The test's own `after` runs the earliest first, and drops the rest once one throws.
 */
export function atEnd(test, step) {
  if (!stepsOf.has(test)) {
    stepsOf.set(test, []);
    test.after(() => runAll(stepsOf.get(test)));
  }
  stepsOf.get(test).push(step);
}
