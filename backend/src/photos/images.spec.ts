import { existsSync } from 'node:fs';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import {
  type ApiErrorBody,
  MAX_PHOTO_BYTES,
  type Photo,
} from '@flatshare/contract';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from '@jest/globals';
import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import { createDraft } from '../testing/ad-builders.ts';
import { buildJpeg, drawImage } from '../testing/image-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import { imagePath, ImageStore } from './image-store.ts';
import { imageUrl } from './image-urls.ts';

let app: TestApp;
let user: TestUser;
let uploadUrl: string;

beforeAll(async () => {
  app = await startTestApp();
  user = await app.signIn();
});
beforeEach(async () => {
  const { id } = await createDraft({ user, photoCount: 0 });
  uploadUrl = `/api/ads/${id}/photos`;
});
afterAll(() => app.close());

async function uploadAndFetch(
  bytes: Buffer,
): Promise<{ full: Buffer; thumbnail: Buffer }> {
  const { body } = await user.upload<Photo>(uploadUrl, bytes);
  expect(isBlurhashValid(body.blurhash).result).toBe(true);
  return {
    full: (await app.request.get(body.url)).bytes,
    thumbnail: (await app.request.get(body.thumbnailUrl)).bytes,
  };
}

async function readColour(
  image: Buffer,
  at = { left: 0, top: 0 },
): Promise<number[]> {
  return [
    ...(await sharp(image)
      .extract({ ...at, width: 1, height: 1 })
      .raw()
      .toBuffer()),
  ];
}

async function expectRefusal(
  bytes: Buffer,
  refusal: { status: number; reason: RegExp },
): Promise<void> {
  const { status, body } = await user.upload<ApiErrorBody>(uploadUrl, bytes);
  expect(status).toBe(refusal.status);
  expect(body.fields?.photo).toMatch(refusal.reason);
}

describe('an upload', () => {
  it('is turned upright and scaled to 1600 px', async () => {
    const corner = await drawImage({
      width: 400,
      height: 400,
      background: 'black',
    })
      .png()
      .toBuffer();
    const sideways = await drawImage({
      width: 4000,
      height: 3000,
      background: 'white',
    })
      .composite([{ input: corner, gravity: 'northwest' }])
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { full, thumbnail } = await uploadAndFetch(sideways);
    expect(await sharp(full).metadata()).toMatchObject({
      width: 1200,
      height: 1600,
    });
    expect(await sharp(thumbnail).metadata()).toMatchObject({
      width: 720,
      height: 960,
    });
    expect(await readColour(full, { left: 1190, top: 10 })).toEqual([0, 0, 0]);
  });

  it('is served without its metadata', async () => {
    const geotagged = await drawImage()
      .withExif({
        IFD0: { ImageDescription: '12 Victoria Road' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 47/1' },
      })
      .jpeg()
      .toBuffer();
    expect(geotagged.includes('Victoria')).toBe(true);
    for (const served of Object.values(await uploadAndFetch(geotagged))) {
      const { exif, xmp, iptc, icc } = await sharp(served).metadata();
      expect(exif ?? xmp ?? iptc ?? icc).toBeUndefined();
      expect(served.includes('Victoria')).toBe(false);
    }
  });

  it('gets a white ground where it was transparent', async () => {
    const { full } = await uploadAndFetch(
      await drawImage({ background: '#00000000' }).png().toBuffer(),
    );
    expect(await readColour(full)).toEqual([255, 255, 255]);
  });

  it.each([
    ['a grey PNG', drawImage().toColourspace('b-w').png()],
    ['a 16-bit PNG', drawImage().toColourspace('rgb16').png()],
    ['a CMYK JPEG', drawImage().toColourspace('cmyk').jpeg()],
    ['a strip one pixel high', drawImage({ width: 9000, height: 1 }).png()],
  ])('may be %s', async (_name, image) => {
    const { thumbnail } = await uploadAndFetch(await image.toBuffer());
    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
    });
  });

  it('is judged by its bytes and not by its name', async () => {
    const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
    await expectRefusal(heic, { status: 415, reason: /HEIC/ });
    const svg = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    );
    for (const bytes of [
      svg,
      await drawImage().webp().toBuffer(),
      Buffer.alloc(0),
    ]) {
      await expectRefusal(bytes, { status: 415, reason: /JPEG or a PNG/ });
    }
  });

  it('is refused if it was cut short', async () => {
    const whole = await drawImage({ width: 800, height: 600 })
      .jpeg()
      .toBuffer();
    for (const length of [3, whole.length >> 1]) {
      await expectRefusal(whole.subarray(0, length), {
        status: 400,
        reason: /damaged/,
      });
    }
  });

  it('is refused on its header alone at 200 megapixels', async () => {
    // The pixels do not match this header, so an attempt to decode them would say "damaged".
    const png = await drawImage().png().toBuffer();
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(10_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await expectRefusal(png, { status: 413, reason: /megapixels/ });
  });

  it('may be 10 MB and not a byte more', async () => {
    const jpeg = await buildJpeg();
    expect(
      (await user.upload(uploadUrl, Buffer.concat([jpeg], MAX_PHOTO_BYTES)))
        .status,
    ).toBe(201);
    await expectRefusal(Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1), {
      status: 413,
      reason: /10 MB/,
    });
  });

  it('is refused, not trimmed, when it passes 10 MB between two chunks', async () => {
    const chunks = [
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
      Buffer.concat([await buildJpeg()], MAX_PHOTO_BYTES),
      'more of the photo\r\n--b--\r\n',
    ];
    async function* sendSlowly(): AsyncGenerator<Buffer> {
      for (const chunk of chunks) {
        yield Buffer.from(chunk);
        await setTimeout(50);
      }
    }
    const { status } = await user.send({
      method: 'POST',
      url: uploadUrl,
      headers: {
        'content-type': 'multipart/form-data; boundary=b',
        'transfer-encoding': 'chunked',
      },
      payload: Readable.from(sendSlowly()),
    });
    expect(status).toBe(413);
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', ''],
    ['multipart/form-data; boundary=b', 'no parts here'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photo"\r\n\r\ntext\r\n--b--\r\n',
    ],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="other"; filename="a.jpg"\r\n\r\nabc\r\n--b--\r\n',
    ],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nbroken off',
    ],
  ])('needs a whole file in the field photo: %s %j', async (type, payload) => {
    const reply = await user.send({
      method: 'POST',
      url: uploadUrl,
      headers: { 'content-type': type },
      payload,
    });
    expect(reply).toMatchObject({
      status: 400,
      body: { code: 'photo_missing' },
    });
  });
});

describe('serving', () => {
  it('lets a photo be cached for good, but not a miss', async () => {
    const { body } = await user.upload<Photo>(uploadUrl, await buildJpeg());
    expect((await app.request.get(body.url)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    const miss = await app.request.get(imageUrl('0'.repeat(32)));
    expect(miss.status).toBe(404);
    expect(miss.headers['cache-control'] ?? '').not.toContain('immutable');
  });

  it('never gives out a private image', async () => {
    const { imageKey: key } = await app
      .get(ImageStore)
      .save({ bytes: await buildJpeg(), isPrivate: true });
    expect(existsSync(imagePath({ photoDir: app.env.photoDir, key }))).toBe(
      true,
    );
    for (const name of [
      key,
      key.replace('private-', ''),
      `..%2Fprivate%2F${key}`,
    ]) {
      expect((await user.get(imageUrl(name))).status).toBe(404);
    }
  });
});
