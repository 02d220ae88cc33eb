export interface FileService {
  /** Deletes the exported files that the app still holds. */
  clear(): Promise<void>;
}
