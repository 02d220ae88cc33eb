import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { FilePicker } from '../filePicker';

const COPY_NAME = 'upload';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: Android's providers disagree on the MIME type of a CSV file.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Reads a document through a local copy, which it deletes because the copy holds health data. */
async function readDocument(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: COPY_NAME }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURI(copy.localUri.replace('file://', ''));
  try {
    return Uint8Array.from(atob(await readFile(path, 'base64')), (character) => character.charCodeAt(0));
  } finally {
    await unlink(path);
  }
}

export const filePicker: FilePicker = {
  async pickFile(maxBytes) {
    const document = await pickDocument();
    if (!document) {
      return 'cancelled';
    }
    if (document.size !== null && document.size > maxBytes) {
      return 'tooLarge';
    }
    return { name: document.name ?? COPY_NAME, bytes: await readDocument(document.uri) };
  },
};
