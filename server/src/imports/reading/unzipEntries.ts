import { Unzip, UnzipInflate } from 'fflate';
import { ApiError } from '../../http/errors';
import { UNPACKED_TOO_LARGE, UNREADABLE_FILE } from '../errors';
import { MAX_UNPACKED_MEGABYTES } from '../limits';

const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;

/** Deflate expands at most 1,032 times, so a chunk unpacks to under 17 MB. */
const CHUNK_BYTES = 16 * 1024;

/** Unpacks the entries whose name matches `namePattern`. It counts the output, because zip headers can understate it. */
export function unzipEntries(bytes: Uint8Array, namePattern: RegExp): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!namePattern.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new ApiError(UNPACKED_TOO_LARGE);
      }
      chunks.push(chunk);
      if (isFinal) {
        entries.set(entry.name, Buffer.concat(chunks));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  try {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const end = start + CHUNK_BYTES;
      unzip.push(bytes.subarray(start, end), end >= bytes.length);
    }
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(UNREADABLE_FILE);
  }
  return entries;
}
