import { randomBytes } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import {
  dbFindImageKeysInUse,
  dbInsertLooseImage,
} from '../db/functions/images.ts';
import { Env } from '../env.ts';
import { logger } from '../logger.ts';
import {
  imageFileName,
  type StoredImage,
  thumbnailFileName,
} from './image-urls.ts';
import { prepareImage } from './prepare-image.ts';
import { toPartialPath, writeDurably } from './write-durably.ts';

const PRIVATE_PREFIX = 'private-';
const PUBLIC_FILE_NAME = /^[0-9a-f]{32}(-small)?\.jpg$/;

function toFilePath(photoDir: string, fileName: string): string {
  const folder = fileName.startsWith(PRIVATE_PREFIX)
    ? 'private'
    : fileName.slice(0, 2);
  return join(photoDir, folder, fileName);
}

/** Where an image lies on disk: the only way to a private one. */
export function imagePath({
  photoDir,
  key,
}: {
  photoDir: string;
  key: string;
}): string {
  return toFilePath(photoDir, imageFileName(key));
}

@Injectable()
export class ImageStore {
  constructor(private readonly env: Env) {}

  /** Call before the transaction that stores the key, so that no row names a missing file. */
  async save({
    bytes,
    isPrivate = false,
  }: {
    bytes: Buffer;
    isPrivate?: boolean;
  }): Promise<StoredImage> {
    const { full, thumbnail, blurhash } = await prepareImage(bytes);
    const imageKey = `${isPrivate ? PRIVATE_PREFIX : ''}${randomBytes(16).toString('hex')}`;
    const [fullPath, thumbnailPath] = this.pathsOf(imageKey);
    await dbInsertLooseImage(imageKey);
    try {
      await writeDurably({ path: fullPath, bytes: full });
      if (!isPrivate) {
        await writeDurably({ path: thumbnailPath, bytes: thumbnail });
      }
    } catch (error) {
      await this.deleteFiles(imageKey);
      throw error;
    }
    return { imageKey, blurhash };
  }

  /**
   * Call after the transaction that dropped the keys. One that any row still names is kept.
   * Gives the keys whose files could not be deleted.
   */
  async remove(keys: string[]): Promise<Set<string>> {
    const stuckKeys = new Set<string>();
    if (keys.length === 0) return stuckKeys;
    const keysInUse = await dbFindImageKeysInUse({ keys });
    for (const key of new Set(keys)) {
      if (keysInUse.has(key)) continue;
      if (!(await this.deleteFiles(key))) stuckKeys.add(key);
    }
    return stuckKeys;
  }

  async readPublicFile(fileName: string): Promise<Buffer | undefined> {
    if (!PUBLIC_FILE_NAME.test(fileName)) return undefined;
    try {
      return await readFile(toFilePath(this.env.photoDir, fileName));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
      throw error;
    }
  }

  private pathsOf(key: string): [full: string, thumbnail: string] {
    return [
      toFilePath(this.env.photoDir, imageFileName(key)),
      toFilePath(this.env.photoDir, thumbnailFileName(key)),
    ];
  }

  /** The action that dropped the image has already happened, so a failure is left to the sweep. */
  private async deleteFiles(key: string): Promise<boolean> {
    try {
      for (const path of this.pathsOf(key)) {
        await rm(path, { force: true });
        await rm(toPartialPath(path), { force: true });
      }
      return true;
    } catch (error) {
      logger.error({ error }, 'could not delete an image');
      return false;
    }
  }
}
