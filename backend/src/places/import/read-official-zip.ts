import { OperatorError } from '../../operator-error.ts';
import { PostcodeCollector } from '../tables/postcode-points.ts';
import type { PostcodePoints } from '../tables/records.ts';
import {
  checkCodePointCounts,
  findCodePointFiles,
  readCodePointRow,
} from './code-point.ts';
import { createOnsRowReader, findOnsFiles } from './ons-directory.ts';
import { ZipArchive } from './zip-archive.ts';

export type Report = (line: string) => void;

const PROGRESS_STEP_PERCENT = 10;

function createProgress({
  totalBytes,
  report,
}: {
  totalBytes: number;
  report: Report;
}): (bytes: number) => void {
  let bytesRead = 0;
  let stepsShown = 0;
  return function advance(bytes) {
    bytesRead += bytes;
    const steps = Math.floor(
      (100 * bytesRead) / totalBytes / PROGRESS_STEP_PERCENT,
    );
    if (steps > stepsShown) report(`  ${steps * PROGRESS_STEP_PERCENT}%`);
    stepsShown = steps;
  };
}

async function readArchive({
  archive,
  report,
}: {
  archive: ZipArchive;
  report: Report;
}): Promise<PostcodePoints> {
  const codePointFiles = findCodePointFiles(archive.entries);
  const isCodePoint = codePointFiles.length > 0;
  const entries = isCodePoint ? codePointFiles : findOnsFiles(archive.entries);
  if (entries.length === 0) {
    throw new OperatorError(
      'This zip is neither Code-Point Open, which has Data/CSV/<area>.csv, nor the ONS Postcode Directory, which has Data/<name>.csv. Download the CSV edition of either.',
    );
  }

  report(
    `Reading ${isCodePoint ? 'Code-Point Open' : 'the ONS Postcode Directory'}…`,
  );
  const totalBytes = entries.reduce(
    (sum, entry) => sum + entry.uncompressedSize,
    0,
  );
  const onBytes = createProgress({ totalBytes, report });
  const collector = new PostcodeCollector();
  const rowsByFile = new Map<string, number>();
  for (const entry of entries) {
    const readRow = isCodePoint ? readCodePointRow : createOnsRowReader();
    let rows = 0;
    await archive.readRows({
      entry,
      onBytes,
      onRow(fields) {
        rows++;
        const postcode = readRow(fields);
        if (postcode) collector.add(postcode);
      },
    });
    rowsByFile.set(entry.fileName, rows);
  }

  if (isCodePoint) await checkCodePointCounts({ archive, rowsByFile });
  if (collector.count === 0)
    throw new OperatorError('The zip holds no live postcode with a location.');
  return collector.finish();
}

/** The live, located postcodes of either official download. */
export async function readOfficialZip({
  file,
  report,
}: {
  file: string;
  report: Report;
}): Promise<PostcodePoints> {
  const archive = await ZipArchive.open(file);
  try {
    return await readArchive({ archive, report });
  } finally {
    archive.close();
  }
}
