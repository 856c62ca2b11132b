import type { Env } from '../../env.ts';
import { OperatorError } from '../../operator-error.ts';
import { importPostcodes } from './import-postcodes.ts';

export async function runImport({
  env,
  file,
}: {
  env: Env;
  file: string;
}): Promise<void> {
  if (env.isInMemory) {
    throw new OperatorError(
      'DATA_DIR=memory keeps nothing, so there is nowhere to import to.',
    );
  }
  await importPostcodes({ file, dataDir: env.dataDir, report: console.log });
}
