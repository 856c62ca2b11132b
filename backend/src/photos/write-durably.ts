import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder, and journals renames itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function toPartialPath(path: string): string {
  return `${path}.partial`;
}

/** The file appears whole or not at all, and survives a power cut once this returns. */
export async function writeDurably({
  path,
  bytes,
}: {
  path: string;
  bytes: Buffer;
}): Promise<void> {
  const folder = dirname(path);
  const partialPath = toPartialPath(path);
  const firstNewFolder = await mkdir(folder, { recursive: true });
  try {
    await writeFile(partialPath, bytes, { flush: true });
    await rename(partialPath, path);
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  }
  await flushFolder(folder);
  if (firstNewFolder) await flushFolder(dirname(folder));
}
