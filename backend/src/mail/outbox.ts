import { createHash } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export type Mail = { to: string; subject: string; text: string };

let mailsWritten = 0;

export function formatMail({ to, subject, text }: Mail): string {
  return `To: ${to}\nSubject: ${subject}\n\n${text}\n`;
}

/** An address can be too long or odd for a file name. */
function fileSuffixFor(email: string): string {
  const tag = createHash('sha256').update(email).digest('hex').slice(0, 16);
  return `-${tag}.txt`;
}

/** File names sort oldest first. */
export async function writeToOutbox({
  outboxDir,
  mail,
  now,
}: {
  outboxDir: string;
  mail: Mail;
  now: Date;
}): Promise<void> {
  const time = now.toISOString().replaceAll(':', '-');
  const sequence = String(++mailsWritten).padStart(7, '0');
  await mkdir(outboxDir, { recursive: true });
  await writeFile(
    join(outboxDir, `${time}-${sequence}${fileSuffixFor(mail.to)}`),
    formatMail(mail),
  );
}

type Mailbox = { outboxDir: string; email: string };

/** Paths, oldest first. */
export async function listMailTo({
  outboxDir,
  email,
}: Mailbox): Promise<string[]> {
  const suffix = fileSuffixFor(email);
  const names = await readdir(outboxDir).catch((): string[] => []);
  return names
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => join(outboxDir, name));
}

export async function removeMailTo(mailbox: Mailbox): Promise<void> {
  for (const path of await listMailTo(mailbox)) await rm(path, { force: true });
}
