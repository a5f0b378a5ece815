import { ChangeSet } from '@codemirror/state';
import type { SaveOptions } from '../../src/services/editor/FileSaver';
import type { OpenFile } from '../../src/services/editor/OpenFile';

/** Replaces the first occurrence of `oldText`, as an edit in the editor page would. */
export function editFile(file: OpenFile, oldText: string, newText: string) {
  const { buffer } = file.getLoaded();
  const text = buffer.getText();
  const from = text.indexOf(oldText);
  const changes = ChangeSet.of(
    { from, to: from + oldText.length, insert: newText },
    text.length,
    '\n',
  );
  buffer.applyUpdate({
    changes: changes.toJSON(),
    selection: { anchor: from, head: from },
    changedRangeCount: 1,
  });
}

export function setFileText(file: OpenFile, text: string) {
  editFile(file, file.getLoaded().buffer.getText(), text);
}

export function saveEdits(file: OpenFile, options?: SaveOptions) {
  return file.saver.saveText(file.getFileText(), options);
}

export function saveFileText(file: OpenFile, text: string, options?: SaveOptions) {
  setFileText(file, text);
  return saveEdits(file, options);
}
