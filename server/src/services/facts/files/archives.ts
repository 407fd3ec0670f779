import { openAsBlob } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { BlobReader, ZipReader } from '@zip.js/zip.js';

/** A file on disk or inside a zip. */
export interface Member {
  name: string;
  size: number;
  stream(): ReadableStream<Uint8Array>;
}

/** A member's stream fails at its end if its checksum is wrong. */
export async function zipMembers(file: string): Promise<Member[]> {
  const zip = new ZipReader(new BlobReader(await openAsBlob(file)), {
    checkCrc32: true,
    useWebWorkers: false,
  });
  return (await zip.getEntries())
    .filter(entry => entry.directory === false)
    .filter(({ filename }) => !filename.startsWith('__MACOSX/'))
    .map(entry => ({
      name: entry.filename,
      size: entry.uncompressedSize,
      stream() {
        const { readable, writable } = new TransformStream<Uint8Array>();
        // A failure reaches the reader through the stream.
        entry.getData(writable).catch(error => writable.abort(error));
        return readable;
      },
    }));
}

export const stemOf = (name: string): string =>
  name.slice(0, name.length - path.extname(name).length);

/** `file` and those beside it that differ only in their extension. */
export async function siblingMembers(file: string): Promise<Member[]> {
  const { dir, base } = path.parse(path.resolve(file));
  const names = await readdir(dir);
  return Promise.all(
    names
      .filter(name => stemOf(name) === stemOf(base))
      .map(async name => {
        const blob = await openAsBlob(path.join(dir, name));
        return { name, size: blob.size, stream: () => blob.stream() };
      }),
  );
}
