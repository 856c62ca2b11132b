import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_FILES, BUNDLED_TABLES_DIR } from '../tables/table-files.ts';

const STAMP_FILE = join(BUNDLED_TABLES_DIR, 'stamp');

/** Covers the data packages too, as package.json pins them. */
function hashInputs(): string {
  const hash = createHash('sha256');
  const files = globSync(
    ['{build,facts,tables}/*', '../../package.json'].map((pattern) =>
      join(import.meta.dirname, '..', pattern),
    ),
  );
  for (const file of files.sort()) {
    if (!file.endsWith('.spec.ts')) hash.update(readFileSync(file));
  }
  return hash.update(process.versions.v8).digest('hex');
}

const stamp = hashInputs();
const isUpToDate =
  [STAMP_FILE, ...Object.values(BUNDLED_FILES)].every(existsSync) &&
  readFileSync(STAMP_FILE, 'utf8') === stamp;

if (!isUpToDate) {
  console.log('Building the postcode and place tables…');
  const { buildTables } = await import('./build-tables.ts');
  await buildTables();
  writeFileSync(STAMP_FILE, stamp);
}
