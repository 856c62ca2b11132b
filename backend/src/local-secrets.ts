import { randomBytes, randomUUID } from 'node:crypto';
import {
  existsSync,
  linkSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

export const SECRETS_FILE = 'secrets.json';

const localSecretsSchema = z.object({
  jwtSecret: z.string().min(32),
  offsetSecret: z.string().min(32),
});
type LocalSecrets = z.infer<typeof localSecretsSchema>;

export function generateSecret(): string {
  return randomBytes(32).toString('hex');
}

/** Linking publishes a whole file or fails, so servers that start together agree on one. */
function createSecretsFile(path: string): void {
  const draftPath = `${path}.${randomUUID()}`;
  const secrets: LocalSecrets = {
    jwtSecret: generateSecret(),
    offsetSecret: generateSecret(),
  };
  try {
    writeFileSync(draftPath, JSON.stringify(secrets), {
      mode: 0o600,
      flush: true,
    });
    linkSync(draftPath, path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    rmSync(draftPath, { force: true });
  }
}

export function loadLocalSecrets(dataDir: string): LocalSecrets {
  const path = join(dataDir, SECRETS_FILE);
  if (!existsSync(path)) createSecretsFile(path);
  const text = readFileSync(path, 'utf8');
  try {
    return localSecretsSchema.parse(JSON.parse(text));
  } catch {
    throw new OperatorError(
      `${path} is damaged. Restore it from a backup, or delete it to make new secrets, which signs everyone out.`,
    );
  }
}
