import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NOT_AN_INPUT =
  /^(node_modules|dist|\.expo|\.data|android|ios|coverage)$|\.spec\.[jt]sx?$|\.md$/;

/**
 * @param {string} entry
 * @returns {string[]}
 */
function listFiles(entry) {
  const stats = statSync(entry, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => listFiles(path.join(entry, name)));
}

/**
 * A hash of names and contents. Times would change with every `git switch`.
 * @param {{ root: string, inputs: string[], settings?: unknown }} options
 */
export function fingerprint({ root, inputs, settings = null }) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const input of inputs) {
    for (const file of listFiles(path.join(root, input))) {
      hash
        .update(`\0${path.relative(root, file)}\0`)
        .update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}
