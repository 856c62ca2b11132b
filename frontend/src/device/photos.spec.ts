import { MAX_PHOTO_BYTES } from '@flatshare/contract';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { discardKeptPhoto, findKeptPhoto, keepPhoto } from './photo-files';
import { MAX_PICKED_MEGAPIXELS, pickPhotos, takePhoto } from './photos';

const mockDisk = new Map<string, number>();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: jest.fn((uri: string) => ({
      release: () => undefined,
      renderAsync: async () => {
        if (uri.includes('broken')) throw new Error('Could not decode');
        return {
          release: () => undefined,
          saveAsync: async ({ format }: { format: string }) => ({
            uri: `${uri}.${format}`,
          }),
        };
      },
    })),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      exists: mockDisk.has(uri),
      size: mockDisk.get(uri) ?? 0,
      copy: async (target: { uri: string }) =>
        mockDisk.set(target.uri, mockDisk.get(uri) ?? 0),
      delete: () => mockDisk.delete(uri),
    };
  },
}));

function offer(
  sizes: Record<string, number>,
  overrides: Partial<ImagePicker.ImagePickerAsset> = {},
): ImagePicker.ImagePickerResult {
  for (const [uri, size] of Object.entries(sizes)) mockDisk.set(uri, size);
  const assets = Object.keys(sizes).map((uri) => ({
    uri,
    width: 4000,
    height: 3000,
    ...overrides,
  }));
  return { canceled: false, assets };
}

function allowCamera(granted: boolean): void {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as ImagePicker.CameraPermissionResponse);
}

const library = jest.mocked(ImagePicker.launchImageLibraryAsync);

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

it('encodes every picked photo as a JPEG within 1600 pixels, in order', async () => {
  library.mockResolvedValue(offer({ 'a.heic': 1000, 'b.jpg': 1000 }));
  expect(await pickPhotos({ limit: 12 })).toEqual({
    photos: [{ uri: 'a.heic.jpeg' }, { uri: 'b.jpg.jpeg' }],
    problems: [],
  });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('a.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

it("takes a camera's large file, since only the resized one is uploaded", async () => {
  library.mockResolvedValue(
    offer({ camera: MAX_PHOTO_BYTES * 3 }, { width: 8064, height: 6048 }),
  );
  expect((await pickPhotos({ limit: 1 })).photos).toEqual([
    { uri: 'camera.jpeg' },
  ]);
});

it('keeps a PNG as one, so that its transparency is not made black', async () => {
  library.mockResolvedValue(offer({ plan: 1 }, { mimeType: 'image/png' }));
  expect((await pickPhotos({ limit: 1 })).photos).toEqual([
    { uri: 'plan.png' },
  ]);
});

it('refuses too many pixels without decoding them', async () => {
  const width = MAX_PICKED_MEGAPIXELS * 100;
  library.mockResolvedValue(offer({ a: 1 }, { width, height: 10_001 }));
  expect((await pickPhotos({ limit: 1 })).problems).toEqual([
    expect.stringContaining('over 120 megapixels'),
  ]);
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  library.mockResolvedValue(offer({ a: 1 }, { width, height: 10_000 }));
  expect((await pickPhotos({ limit: 1 })).photos).toHaveLength(1);
});

it('uploads 10 MB, and explains a byte more or a broken file without losing the rest', async () => {
  mockDisk.set('over.jpeg', MAX_PHOTO_BYTES + 1);
  mockDisk.set('exact.jpeg', MAX_PHOTO_BYTES);
  library.mockResolvedValue(offer({ over: 1, broken: 1, exact: 1 }));
  expect(await pickPhotos({ limit: 12 })).toEqual({
    photos: [{ uri: 'exact.jpeg' }],
    problems: [
      expect.stringContaining('over 10 MB'),
      expect.stringContaining('could not read'),
    ],
  });
});

it('holds to the limit when the picker does not', async () => {
  library.mockResolvedValue(offer({ a: 1, b: 1, c: 1 }));
  const { photos, problems } = await pickPhotos({ limit: 2 });
  expect(photos).toHaveLength(2);
  expect(problems).toEqual(['There was room for only 2 more photos.']);
});

it('says nothing when the user backs out', async () => {
  library.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos({ limit: 1 })).toEqual({ photos: [], problems: [] });
});

it('opens the camera only with permission', async () => {
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockResolvedValue(offer({ shot: 1 }));
  allowCamera(false);
  expect((await takePhoto()).problems).toEqual([
    expect.stringContaining('Allow the camera'),
  ]);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  allowCamera(true);
  expect((await takePhoto()).photos).toEqual([{ uri: 'shot.jpeg' }]);
});

it('keeps a copy that outlives the cache, until it is discarded', async () => {
  mockDisk.set('cache/a', 5);
  await keepPhoto({ id: 'one', uri: 'cache/a' });
  mockDisk.delete('cache/a');
  expect(await findKeptPhoto('one')).toMatch(/^documents\//);
  await discardKeptPhoto('one');
  await discardKeptPhoto('one');
  expect(await findKeptPhoto('one')).toBeNull();
});
