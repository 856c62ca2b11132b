import { DataDirInUseError, hasEmbeddedDatabase } from '../db/embedded.ts';
import { closeDatabase, openDatabase } from '../db/index.ts';
import type { Env } from '../env.ts';
import { OperatorError } from '../operator-error.ts';
import { relayTask } from './task-relay.ts';
import { type TaskName, type TaskResult, TASKS } from './tasks.ts';

/** Opens the database for the task, or asks the server that holds it. */
export async function runTask<Name extends TaskName>({
  env,
  name,
  argument,
}: {
  env: Env;
  name: Name;
  argument: string;
}): Promise<TaskResult<Name>> {
  const { dataDir } = env;
  if (!env.databaseUrl && !hasEmbeddedDatabase(dataDir))
    throw new OperatorError(
      `There is no database in ${env.isInMemory ? 'memory' : dataDir}. Set DATA_DIR or DATABASE_URL as the server has them.`,
    );
  try {
    await openDatabase(env);
    return (await TASKS[name](argument)) as TaskResult<Name>;
  } catch (error) {
    if (!(error instanceof DataDirInUseError)) throw error;
    return (await relayTask({ dataDir, name, argument })) as TaskResult<Name>;
  } finally {
    await closeDatabase();
  }
}
