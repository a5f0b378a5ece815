import type { DeviceFiles } from '../types/deviceFiles';
import { decodeUtf8 } from '../utils/bytes';
import { AppError } from '../utils/errors/AppError';
import { formatBytes } from '../utils/format';

export interface PickedText {
  name: string;
  text: string;
}

/** Lets the user pick one file, reads it, and deletes the picker's copy. Null means cancelled. */
export async function pickTextFile(
  deviceFiles: DeviceFiles,
  maxBytes: number,
): Promise<PickedText | null> {
  const [file] = await deviceFiles.pickFiles({ allowsMultiple: false });
  if (!file) {
    return null;
  }
  try {
    if (file.size > maxBytes) {
      throw new AppError('pickedFileTooLarge', `file size ${file.size} exceeds ${maxBytes} bytes`, {
        detail: `This one is ${formatBytes(file.size)}, and the limit is ${formatBytes(maxBytes)}.`,
      });
    }
    return {
      name: file.name,
      text: decodeUtf8(await deviceFiles.readChunk(file.path, 0, file.size)),
    };
  } finally {
    await deviceFiles.removePath(file.path);
  }
}
