import { readFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';

import type { DocumentPicker, PickedDocument } from '../sharing';

/** Returns one character for each byte of the file. */
async function readBytes(uri: string): Promise<string> {
  // iOS returns a percent-encoded file URL, where the library expects a path. Android returns a content URI.
  const location = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  return atob(await readFile(location, 'base64'));
}

/** Uses the engine's native functions: a UTF-8 decoder in JavaScript takes seconds on a 10 MB file. */
function decodeText(bytes: string): string {
  try {
    return decodeURIComponent(escape(bytes));
  } catch {
    // The bytes are not UTF-8. One character for each byte is ISO-8859-1, which older GPS software writes.
    return bytes;
  }
}

async function pickAnyFile(): Promise<PickedDocument> {
  // Neither system has a built-in type for GPX, so a narrower `type` would disable those files.
  const [{ uri, name, size }] = await pick({ type: types.allFiles });
  return {
    name: name ?? uri,
    // A cloud storage provider may not report the size.
    sizeBytes: size ?? (await readBytes(uri)).length,
    readText: async () => decodeText(await readBytes(uri)),
  };
}

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await pickAnyFile();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
