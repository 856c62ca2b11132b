import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { parse } from 'csv-parse';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { OperatorError } from '../../operator-error.ts';

const LONGEST_ROW_BYTES = 10_000;

function explainOpenError(file: string, error: NodeJS.ErrnoException): string {
  if (error.code === 'ENOENT') return `There is no file at ${file}.`;
  if (error.code === 'EISDIR')
    return `${file} is a folder. Give the zip as downloaded.`;
  if (error.code) return `${file} cannot be read: ${error.message}`;
  return `${file} is not a zip file, or it is truncated. Give the whole zip, as downloaded.`;
}

export class ZipArchive {
  readonly entries: Entry[];
  private readonly zip: ZipFile;

  private constructor(zip: ZipFile, entries: Entry[]) {
    this.zip = zip;
    this.entries = entries;
  }

  static async open(file: string): Promise<ZipArchive> {
    try {
      const zip = await yauzl.openPromise(file, { autoClose: false });
      const entries: Entry[] = [];
      for await (const entry of zip.eachEntry()) entries.push(entry);
      return new ZipArchive(zip, entries);
    } catch (error) {
      throw new OperatorError(explainOpenError(file, error as Error));
    }
  }

  close(): void {
    this.zip.close();
  }

  /** Streams one file's rows. `onRow` refuses a row by throwing a `RowError`. */
  async readRows({
    entry,
    onRow,
    onBytes,
  }: {
    entry: Entry;
    onRow: (fields: string[]) => void;
    onBytes?: (count: number) => void;
  }): Promise<void> {
    async function* checkBytes(
      chunks: AsyncIterable<Buffer>,
    ): AsyncGenerator<Buffer> {
      let checksum = 0;
      for await (const chunk of chunks) {
        checksum = crc32(chunk, checksum);
        onBytes?.(chunk.length);
        yield chunk;
      }
      // yauzl leaves this check to its caller.
      if (checksum !== entry.crc32) throw new Error('its checksum is wrong');
    }

    let row = 0;
    async function takeRows(rows: AsyncIterable<string[]>): Promise<void> {
      for await (const fields of rows) {
        row++;
        if (fields.some((field) => field.trim())) onRow(fields);
      }
    }

    try {
      await pipeline(
        await this.zip.openReadStreamPromise(entry),
        checkBytes,
        parse({
          bom: true,
          record_delimiter: ['\r\n', '\n', '\r'],
          relax_column_count: true,
          max_record_size: LONGEST_ROW_BYTES,
        }),
        takeRows,
      );
    } catch (error) {
      const { message } = error as Error;
      throw new OperatorError(
        error instanceof RowError
          ? `${entry.fileName}, line ${row}: ${message}`
          : `${entry.fileName} is damaged or is not plain CSV (${message}). Download the zip again.`,
      );
    }
  }
}

export class RowError extends Error {}
