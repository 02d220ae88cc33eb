import { type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';
import { ApiError } from '../../http/errors';
import { MAX_UNPACKED_MEGABYTES, UNPACKED_TOO_LARGE, UNREADABLE_FILE } from '../errors';

/** Deflate barely expands any input, so such an entry understates its size. */
function hasUnderstatedSize({ size, originalSize }: UnzipFileInfo): boolean {
  return size > originalSize * 1.1 + 64;
}

/** Unpacks the entries whose name `isIncluded` accepts. fflate allocates no more than the size that an entry declares. */
export function unzipEntries(bytes: Uint8Array, isIncluded: (name: string) => boolean): Unzipped {
  let unpackedBytes = 0;

  function filterEntry(entry: UnzipFileInfo): boolean {
    if (!isIncluded(entry.name)) {
      return false;
    }
    unpackedBytes += entry.originalSize;
    if (unpackedBytes > MAX_UNPACKED_MEGABYTES * 1024 * 1024 || hasUnderstatedSize(entry)) {
      throw new ApiError(UNPACKED_TOO_LARGE);
    }
    return true;
  }

  try {
    return unzipSync(bytes, { filter: filterEntry });
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(UNREADABLE_FILE);
  }
}
