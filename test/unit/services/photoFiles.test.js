import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { photoFiles } from '../../../services/photoFiles';

// jest-expo replaces expo-file-system's native module with an in-memory file system.

function writeCacheFile(bytes) {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create({ overwrite: true });
  file.writeSync(Uint8Array.from(bytes));
  return file.uri;
}

afterEach(() => jest.restoreAllMocks());

test('inspectFile returns the size and only the header', async () => {
  const { byteCount, header } = await photoFiles.inspectFile(writeCacheFile([1, 2, 3, 4, 5]), 2);

  expect(byteCount).toBe(5);
  expect([...header]).toEqual([1, 2]);
});

test('a draft photo is stored as a document and uploaded from there', async () => {
  const fileName = await photoFiles.storeDraftPhoto(writeCacheFile([7]));

  const document = new File(Paths.document, 'draft', fileName);
  expect([...(await document.bytes())]).toEqual([7]);
  expect(await photoFiles.createUploadPart(fileName)).toEqual({
    uri: document.uri,
    name: fileName,
    type: 'image/jpeg'
  });
});

test('deleteAll removes draft photos, and deleting one again is no error', async () => {
  const fileName = await photoFiles.storeDraftPhoto(writeCacheFile([7]));

  photoFiles.deleteAll();

  expect(new File(photoFiles.getDraftPhotoUri(fileName)).exists).toBe(false);
  expect(() => photoFiles.deleteDraftPhoto(fileName)).not.toThrow();
});

test('a download sends the headers of its source', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_, file) => file);
  const source = {
    uri: 'https://api.example.com/media/key',
    headers: { Authorization: 'Bearer t' }
  };

  const uri = await photoFiles.downloadImage(source, 'preview.jpg');

  expect(uri).toBe(new File(Paths.cache, 'downloads', 'preview.jpg').uri);
  expect(download).toHaveBeenCalledWith(source.uri, expect.any(File), {
    headers: source.headers,
    idempotent: true
  });
});

test.each([
  ['a URI, as on Android', (uri) => uri, 'android.jpg'],
  ['a path, as on iOS', (uri) => uri.replace('file://', ''), 'ios.jpg']
])(
  'a capture that is given as %s moves to the cache directory',
  async (_, convertUri, fileName) => {
    const uri = await photoFiles.storeCapture(convertUri(writeCacheFile([7])), fileName);

    expect(uri).toBe(new File(Paths.cache, 'downloads', fileName).uri);
    expect([...(await new File(uri).bytes())]).toEqual([7]);
  }
);

test('a bundled photo that is an Android drawable is copied to a file', async () => {
  const drawable = new Asset({ name: 'room', type: 'jpg', uri: 'room', width: 800, height: 600 });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(Object.assign(drawable, { localUri: 'room' }));
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function download() {
    return { localUri: this.localUri ?? `file:///cache/${this.uri}.${this.type}` };
  });

  expect(await photoFiles.loadBundledPhoto(1)).toEqual({
    uri: 'file:///cache/room.jpg',
    width: 800,
    height: 600
  });
});
