import { ApiError, type ErrorDefinition } from '../http/errors';
import type { ParsedFile } from './parsedFile';
import { parseFile, type ParseRequest } from './parsing/parseFile';

/** Returns a refusal as a value, because an error loses its class when it leaves the worker thread. */
export async function parseImportFile(request: ParseRequest): Promise<ParsedFile | { refusal: ErrorDefinition }> {
  try {
    return await parseFile(request);
  } catch (error) {
    if (error instanceof ApiError) {
      return { refusal: error.definition };
    }
    throw error;
  }
}
