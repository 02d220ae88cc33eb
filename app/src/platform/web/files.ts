import type { FileService } from '../files';

export const files: FileService = { async clear() {} };
