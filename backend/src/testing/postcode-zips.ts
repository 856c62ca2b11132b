import { writeFile } from 'node:fs/promises';
import { zipSync } from 'fflate';

/** Unless told otherwise, a postcode in Headingley, at 53.81960, -1.57769. */
export function codePointRow({
  postcode = 'LS6 3AB',
  quality = 10,
  easting = '427900',
  northing = '436000',
  nation = 'E92000001',
} = {}): string {
  return `"${postcode}",${quality},${easting},${northing},"${nation}","","","","E08000035","E05011397"\r\n`;
}

/** Stored without compression, so that a test can damage a chosen byte. */
export async function writeZip({
  file,
  files,
}: {
  file: string;
  files: Record<string, string>;
}): Promise<void> {
  const entries = Object.entries(files).map(
    ([name, text]) => [name, Buffer.from(text)] as const,
  );
  await writeFile(file, zipSync(Object.fromEntries(entries), { level: 0 }));
}
