import { strToU8, Zip, ZipDeflate } from 'fflate';

export interface ZipEntry {
  name: string;
  chunks: AsyncIterable<string>;
}

/** Compresses `entries` a chunk at a time, and reads the next chunk only when the output has been consumed. */
export async function* generateZip(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, data) => {
    if (error) {
      throw error;
    }
    output.push(data);
  });
  for (const { name, chunks } of entries) {
    const file = new ZipDeflate(name);
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(strToU8(chunk));
      yield* output.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
