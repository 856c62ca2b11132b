import { ApiError } from '../api-error.ts';
import { inTransaction } from '../db/index.ts';
import type { ImageStore } from './image-store.ts';

/** For a column that names one image: stores the new file, swaps the key, and deletes whichever file is left over. */
export async function replaceImage({
  images,
  upload,
  swapKey,
}: {
  images: ImageStore;
  /** Leave it out to clear the column. */
  upload?: Parameters<ImageStore['save']>[0];
  /** Runs in a transaction, and gives the key that it replaced. */
  swapKey: (key: string | null) => Promise<string | null>;
}): Promise<void> {
  const key = upload ? (await images.save(upload)).imageKey : null;
  try {
    const replaced = await inTransaction(() => swapKey(key));
    if (replaced) await images.remove([replaced]);
  } catch (error) {
    // After any failure but a refusal, the key may have been committed.
    if (key && error instanceof ApiError) await images.remove([key]);
    throw error;
  }
}
