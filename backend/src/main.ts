import { existsSync } from 'node:fs';
import { createProgram } from './cli/program.ts';
import { OperatorError } from './operator-error.ts';

/** A system error's message already names the file and what is wrong with it. */
function isSelfExplanatory(error: unknown): error is Error {
  return (
    error instanceof OperatorError ||
    (error instanceof Error && 'syscall' in error)
  );
}

try {
  if (existsSync('.env')) process.loadEnvFile();
  await createProgram().parseAsync();
} catch (error) {
  console.error(isSelfExplanatory(error) ? error.message : error);
  process.exit(1);
}
