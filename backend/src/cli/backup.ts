import { existsSync } from 'node:fs';
import { constants, copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { hasEmbeddedDatabase, restoreEmbedded } from '../db/embedded.ts';
import { restorePostgres } from '../db/postgres-tools.ts';
import { hasPostgresTables } from '../db/postgres.ts';
import type { Env } from '../env.ts';
import { SECRETS_FILE } from '../local-secrets.ts';
import { OperatorError } from '../operator-error.ts';
import { runTask } from './run-task.ts';

type Backup = { env: Env; folder: string };
type Copy = { from: string; to: string };

const POSTGRES_DUMP = 'postgresql.dump';
const EMBEDDED_DUMP = 'embedded.tar.gz';
const PHOTOS = 'photos';

function dumpPathIn({ env, folder }: Backup): string {
  return resolve(folder, env.databaseUrl ? POSTGRES_DUMP : EMBEDDED_DUMP);
}

/** A stored photo never changes, so one that is there already is right. A running server may delete one midway. */
async function copyNewPhotos({ from, to }: Copy): Promise<void> {
  if (!existsSync(from)) return;
  const entries = await readdir(from, { recursive: true, withFileTypes: true });
  for (const entry of entries) {
    if (!entry.isFile() || entry.name.endsWith('.partial')) continue;
    const source = join(entry.parentPath, entry.name);
    const target = join(to, relative(from, source));
    await mkdir(dirname(target), { recursive: true });
    await copyFile(source, target, constants.COPYFILE_EXCL).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code !== 'EEXIST' && error.code !== 'ENOENT') throw error;
      },
    );
  }
}

async function copySecrets({ from, to }: Copy): Promise<void> {
  const source = join(from, SECRETS_FILE);
  if (existsSync(source)) await copyFile(source, join(to, SECRETS_FILE));
}

export async function backUp({ env, folder }: Backup): Promise<string> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);

  const dumpPath = dumpPathIn({ env, folder });
  const unfinishedPath = `${dumpPath}.partial`;
  const photos = { from: env.photoDir, to: join(folder, PHOTOS) };
  // Before the dump for photos that are deleted meanwhile, and after it for new ones.
  await copyNewPhotos(photos);
  await runTask({ env, name: 'dumpDatabase', argument: unfinishedPath });
  await copyNewPhotos(photos);
  await copySecrets({ from: env.dataDir, to: folder });
  // Last, so that an interrupted backup cannot pass for a whole one.
  await rename(unfinishedPath, dumpPath);
  return `Backed up to ${resolve(folder)}`;
}

export async function restore({ env, folder }: Backup): Promise<string> {
  const { dataDir, databaseUrl: url } = env;
  const dumpPath = dumpPathIn({ env, folder });
  if (env.isInMemory)
    throw new OperatorError('Set DATA_DIR to a folder to restore into.');
  if (!existsSync(dumpPath))
    throw new OperatorError(
      `${folder} holds no finished backup of ${url ? 'PostgreSQL' : 'the embedded database'}. A backup restores to the kind of database that it came from.`,
    );
  if (url ? await hasPostgresTables(url) : hasEmbeddedDatabase(dataDir))
    throw new OperatorError(
      `Restoring never overwrites data. Set ${url ? 'DATABASE_URL to an empty database' : 'DATA_DIR to a new folder'}.`,
    );

  await copyNewPhotos({ from: join(folder, PHOTOS), to: env.photoDir });
  await copySecrets({ from: folder, to: dataDir });
  await (url
    ? restorePostgres({ url, path: dumpPath })
    : restoreEmbedded({ dataDir, dumpPath }));
  return 'Restored. Start the server with the same settings.';
}
