import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { OperatorError } from '../operator-error.ts';

async function runTool({
  tool,
  url,
  args,
}: {
  tool: 'pg_dump' | 'pg_restore';
  url: string;
  args: string[];
}): Promise<void> {
  // Other users of the machine can read a process's arguments.
  const address = new URL(url);
  const password = decodeURIComponent(address.password);
  address.password = '';
  try {
    await promisify(execFile)(
      tool,
      [`--dbname=${address.href}`, '--no-owner', '--no-privileges', ...args],
      { env: { ...process.env, ...(password && { PGPASSWORD: password }) } },
    );
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    throw new OperatorError(
      code === 'ENOENT'
        ? `${tool} is not on the PATH. Install PostgreSQL's client tools.`
        : `${tool} failed: ${stderr?.trim()}`,
    );
  }
}

type DumpFile = { url: string; path: string };

export function dumpPostgres({ url, path }: DumpFile): Promise<void> {
  const args = ['--format=custom', `--file=${path}`];
  return runTool({ tool: 'pg_dump', url, args });
}

export function restorePostgres({ url, path }: DumpFile): Promise<void> {
  const args = ['--single-transaction', path];
  return runTool({ tool: 'pg_restore', url, args });
}
