import { appendFile, CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { v4 as generateUuid } from 'uuid';
import type { DownloadedFile, FileService } from '../files';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** How long the receiving app has to read an exported file. */
const EXPORT_MAX_AGE_MS = 60 * 60 * 1000;

/** A blob is held in native memory; only one chunk of it at a time passes through JavaScript. */
const CHUNK_BYTES = 1024 * 1024;

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns the path of the cached file. It outlives the share sheet, because the receiving app may read it later. */
async function writeToCache({ name, content }: DownloadedFile): Promise<string> {
  // Two patients with the same name get the same file name, so each export has its own directory.
  const directory = `${EXPORT_DIRECTORY}/${generateUuid()}`;
  const path = `${directory}/${name}`;
  await mkdir(directory);
  for (let start = 0; start < content.size; start += CHUNK_BYTES) {
    const chunk = content.slice(start, start + CHUNK_BYTES);
    await appendFile(path, await readBase64(chunk), 'base64');
  }
  return path;
}

async function deleteExports(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

export function createFileService(): FileService {
  // The files of an earlier process count as expired.
  let expiresAtMs = 0;

  function storeExport(file: DownloadedFile): Promise<string> {
    expiresAtMs = Date.now() + EXPORT_MAX_AGE_MS;
    return writeToCache(file);
  }

  return {
    async share(file) {
      await Share.open({ url: `file://${await storeExport(file)}`, type: file.mimeType, failOnCancel: false });
    },
    async print(file) {
      // On Android, a `file://` URL would be requested over HTTP.
      await RNPrint.print({ filePath: await storeExport(file), jobName: file.name });
    },
    clear: deleteExports,
    async prune() {
      if (Date.now() > expiresAtMs) {
        await deleteExports();
      }
    },
  };
}
