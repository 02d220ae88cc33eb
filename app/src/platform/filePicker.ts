export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FilePicker {
  /** Opens the system's file chooser and reads the chosen file, unless it is larger than `maxBytes`. */
  pickFile(maxBytes: number): Promise<PickedFile | 'cancelled' | 'tooLarge'>;
}
