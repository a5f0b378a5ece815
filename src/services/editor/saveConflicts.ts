import { mergeTexts } from './diff/textChanges';
import type { OpenFileState } from './OpenFile';
import type { FileContent } from './remoteFile/fileContent';
import { convertToEditorText } from './text/lineEnds';

export type ServerCopyStatus = 'unchanged' | 'changed' | 'deleted' | 'notEditable' | 'damaged';

/** Compares the server's copy with the text that the file had when it was last opened or saved. */
export function classifyServerCopy(
  serverCopy: FileContent | null,
  { loaded, isServerCopyDamaged }: OpenFileState,
): ServerCopyStatus {
  if (!serverCopy) {
    return 'deleted';
  }
  if (isServerCopyDamaged) {
    return 'damaged';
  }
  if (serverCopy.readOnlyReason) {
    return 'notEditable';
  }
  return serverCopy.text === loaded?.saved.text ? 'unchanged' : 'changed';
}

/** Takes file texts. Returns editor text with the edits of both sides, or null if they overlap. */
export function mergeWithServerCopy(
  savedText: string,
  editedText: string,
  serverCopy: FileContent,
): string | null {
  return mergeTexts(
    convertToEditorText(savedText),
    convertToEditorText(editedText),
    convertToEditorText(serverCopy.text),
  );
}
