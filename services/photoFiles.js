import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

// The system may empty the cache directory at any time, so the draft's photo is a document.
const draftDirectory = new Directory(Paths.document, 'draft');
const exportDirectory = new Directory(Paths.cache, 'downloads');

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function createExportFile(fileName) {
  exportDirectory.create({ idempotent: true });
  return new File(exportDirectory, fileName);
}

/**
 * Draft photos are addressed by file name, because iOS moves the app's container on an update and
 * a stored absolute URI would then be invalid.
 */
export const photoFiles = {
  /** Resolves to the file's size and its first `headerLength` bytes. */
  async inspectFile(uri, headerLength) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { byteCount: file.size, header: await handle.readBytes(headerLength) };
    } finally {
      handle.close();
    }
  },

  /** Copies a bundled image to a readable file and resolves to `{ uri, width, height }`. */
  async loadBundledPhoto(assetModule) {
    // In an Android release build, `fromModule` reports a drawable's name as a downloaded file.
    // A new asset with the same source copies the drawable to the cache directory.
    const { name, type, hash, uri, width, height } = Asset.fromModule(assetModule);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    return { uri: localUri, width, height };
  },

  /** Moves the JPEG at `uri` to permanent storage and resolves to its file name. */
  async storeDraftPhoto(uri) {
    const fileName = `${randomUUID()}.jpg`;
    draftDirectory.create({ idempotent: true });
    await new File(uri).move(new File(draftDirectory, fileName));
    return fileName;
  },

  getDraftPhotoUri: (fileName) => new File(draftDirectory, fileName).uri,

  deleteDraftPhoto: (fileName) => deleteIfPresent(new File(draftDirectory, fileName)),

  /** Resolves to the value that `FormData.append` takes for the draft photo. */
  async createUploadPart(fileName) {
    return { uri: photoFiles.getDraftPhotoUri(fileName), name: fileName, type: 'image/jpeg' };
  },

  /** Downloads an image source to the cache directory and resolves to the file's URI. */
  async downloadImage({ uri, headers }, fileName) {
    const destination = createExportFile(fileName);
    const file = await File.downloadFileAsync(uri, destination, { headers, idempotent: true });
    return file.uri;
  },

  /**
   * Moves a captured view to the cache directory and resolves to its URI. On Android a capture may
   * be on external storage, which the share sheet's file provider does not expose.
   */
  async storeCapture(uri, fileName) {
    // react-native-view-shot returns a path without a scheme on iOS.
    const capture = new File(uri.startsWith('/') ? `file://${uri}` : uri);
    const destination = createExportFile(fileName);
    await capture.move(destination);
    return destination.uri;
  },

  deleteAll() {
    // The picker and the manipulator keep their own copies of room photos in the cache directory.
    const libraryDirectories = ['ImagePicker', 'ImageManipulator'].map(
      (name) => new Directory(Paths.cache, name)
    );
    [draftDirectory, exportDirectory, ...libraryDirectories].forEach(deleteIfPresent);
  }
};
