import { readdirSync } from 'node:fs';
import { expect, it, jest } from '@jest/globals';
import { toPartialPath, writeDurably } from './write-durably.ts';

jest.unstable_mockModule('./write-durably.ts', () => ({
  toPartialPath,
  writeDurably: jest
    .fn(writeDurably)
    .mockImplementationOnce(writeDurably)
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ENOSPC' })),
}));
const { createDraft } = await import('../testing/ad-builders.ts');
const { buildJpeg } = await import('../testing/image-builders.ts');
const { startTestApp } = await import('../testing/test-app.ts');

it('says that the disk is full, keeps nothing of the photo, and recovers', async () => {
  const app = await startTestApp();
  try {
    const user = await app.signIn();
    const { id } = await createDraft({ user, photoCount: 0 });
    const url = `/api/ads/${id}`;

    expect(await user.upload(`${url}/photos`, await buildJpeg())).toMatchObject(
      {
        status: 507,
        body: { code: 'storage_full' },
      },
    );
    expect((await user.get(url)).body).toMatchObject({ photos: [] });
    expect(
      readdirSync(app.env.photoDir, { recursive: true }).join(),
    ).not.toContain('.jpg');
    expect((await user.upload(`${url}/photos`, await buildJpeg())).status).toBe(
      201,
    );
  } finally {
    await app.close();
  }
});
