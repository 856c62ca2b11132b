import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';

const CACHE_DIR = fileURLToPath(
  new URL('../../node_modules/.cache', import.meta.url),
);

/** A PGlite database with no tables, kept between runs: loading it takes a quarter of the time of making one. */
export async function loadBlankDump(): Promise<Blob> {
  // pnpm puts the version in the path.
  const library = createRequire(import.meta.url).resolve(
    '@electric-sql/pglite',
  );
  const tag = createHash('sha256').update(library).digest('hex').slice(0, 16);
  const path = join(CACHE_DIR, `blank-database-${tag}.tar`);
  if (!existsSync(path)) {
    const blank = await PGlite.create();
    const dump = await blank.dumpDataDir('none');
    await blank.close();
    const draftPath = `${path}.${randomUUID()}`;
    await mkdir(CACHE_DIR, { recursive: true });
    await writeFile(draftPath, Buffer.from(await dump.arrayBuffer()));
    await rename(draftPath, path);
  }
  return new File([await readFile(path)], 'blank.tar');
}
