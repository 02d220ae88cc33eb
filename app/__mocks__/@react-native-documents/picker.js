import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { appendFile, CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

const DOCUMENT_URI = 'content://documents/1';

let nextDocument = null;

/** Sets the `{name, content}` that the user picks next; `null` makes them cancel. */
export function setNextDocument(document) {
  nextDocument = document;
}

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export function isErrorWithCode(error) {
  return 'code' in error;
}

export const pick = jest.fn(async () => {
  if (!nextDocument) {
    throw Object.assign(new Error('user canceled the document picker'), { code: errorCodes.OPERATION_CANCELED });
  }
  return [{ uri: DOCUMENT_URI, name: nextDocument.name, size: Buffer.byteLength(nextDocument.content) }];
});

export const keepLocalCopy = jest.fn(async ({ files: [{ uri, fileName }] }) => {
  const directory = `${CachesDirectoryPath}/${randomUUID()}`;
  await mkdir(directory);
  await appendFile(`${directory}/${fileName}`, nextDocument.content, 'utf8');
  return [{ status: 'success', sourceUri: uri, localUri: encodeURI(`file://${directory}/${fileName}`) }];
});
