const REMINDER_MS = 10_000;

/** @param {number} startedAt */
export function formatElapsed(startedAt) {
  return `${Math.round((Date.now() - startedAt) / 1000)} s`;
}

/**
 * Reports on stderr, which keeps stdout clean for `npm pack` and the staff command.
 * @template Result
 * @param {string} label
 * @param {() => Promise<Result>} work
 */
export async function withProgress(label, work) {
  const startedAt = Date.now();
  console.error(`▸ ${label}`);
  const reminder = setInterval(
    () => console.error(`  ${label}: ${formatElapsed(startedAt)} so far`),
    REMINDER_MS,
  );
  try {
    const result = await work();
    console.error(`  ${label}: took ${formatElapsed(startedAt)}`);
    return result;
  } finally {
    clearInterval(reminder);
  }
}
