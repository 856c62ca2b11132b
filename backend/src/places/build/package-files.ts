import { readFileSync } from 'node:fs';

/** By path, as some of the data packages export only their code. */
export function readPackageFile(path: string): Buffer {
  return readFileSync(
    new URL(`../../../node_modules/${path}`, import.meta.url),
  );
}
