import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Share } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { WebCrypto } from '../types/crypto';
import type { DeviceFiles, PickedFile } from '../types/deviceFiles';
import { AppError } from '../utils/errors/AppError';

const FILE_SCHEME = 'file://';
/** Every regular file, with or without an extension. The default type also admits packages. */
const FLAT_FILE_TYPE = 'public.data';

function getFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns `operation` with each of its failures converted to `deviceFileFailed`. */
function convertFailures<Arguments extends unknown[], Result>(
  operation: (...parameters: Arguments) => Promise<Result>,
): (...parameters: Arguments) => Promise<Result> {
  return async (...parameters) => {
    try {
      return await operation(...parameters);
    } catch (cause) {
      throw new AppError('deviceFileFailed', 'device file operation failed', { cause });
    }
  };
}

/** Resolves the paths of the picker's copies, or no path if the user cancels. */
async function showPicker(allowsMultiple: boolean): Promise<string[]> {
  try {
    const documents = await pick({
      mode: 'import',
      type: FLAT_FILE_TYPE,
      allowMultiSelection: allowsMultiple,
    });
    return documents.map(({ uri }) => decodeURIComponent(uri.slice(FILE_SCHEME.length)));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

export function createDeviceFiles(crypto: Pick<WebCrypto, 'randomUUID'>): DeviceFiles {
  const temporaryDirectory = TemporaryDirectoryPath.replace(/\/$/, '');

  /** The picker keeps its copies in one directory, where a later pick can replace a queued file. */
  async function movePickedFile(pickerPath: string): Promise<PickedFile> {
    const path = `${temporaryDirectory}/${crypto.randomUUID()}`;
    await moveFile(pickerPath, path);
    const name = pickerPath.slice(pickerPath.lastIndexOf('/') + 1);
    // iOS file URLs hold decomposed accents, and servers expect composed ones.
    return { name: name.normalize('NFC'), path, size: (await stat(path)).size };
  }

  return {
    downloadDirectory: DocumentDirectoryPath,
    temporaryDirectory,
    getFileUri,

    pickFiles: convertFailures(async ({ allowsMultiple }) =>
      Promise.all((await showPicker(allowsMultiple)).map(movePickedFile)),
    ),

    shareFile: convertFailures(async path => {
      await Share.share({ url: getFileUri(path) });
    }),

    getInfo: convertFailures(async path => {
      if (!(await exists(path))) {
        return null;
      }
      const stats = await stat(path);
      return { size: stats.size, isDirectory: stats.isDirectory() };
    }),

    readChunk: convertFailures(async (path, position, length) =>
      // To the library, a length of 0 means the rest of the file.
      length === 0 ? new Uint8Array() : toByteArray(await read(path, length, position, 'base64')),
    ),

    writeFile: convertFailures((path, bytes) => writeFile(path, fromByteArray(bytes), 'base64')),
    appendChunk: convertFailures((path, bytes) => appendFile(path, fromByteArray(bytes), 'base64')),
    createDirectory: convertFailures(mkdir),
    movePath: convertFailures(moveFile),

    removePath: convertFailures(async path => {
      if (await exists(path)) {
        await unlink(path);
      }
    }),
  };
}
