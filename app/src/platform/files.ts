export interface DownloadedFile {
  name: string;
  /** Without parameters, such as `text/csv`. */
  mimeType: string;
  content: Blob;
}

export interface FileService {
  /** Opens the share sheet on a phone, and saves the file in a browser. */
  share(file: DownloadedFile): Promise<void>;
  /** Opens the system's print dialog for a PDF. */
  print(file: DownloadedFile): Promise<void>;
  /** Deletes the exported files that the app still holds. */
  clear(): Promise<void>;
  /** Deletes the exported files once they have expired. Absent where the app stores none. */
  prune?(): Promise<void>;
}
