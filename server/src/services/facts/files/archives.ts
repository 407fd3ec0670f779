import { createReadStream, openAsBlob } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { TransformStream } from 'node:stream/web';
import { BlobReader, configure, ZipReader } from '@zip.js/zip.js';

/** A file on disk or inside a zip. */
export interface Member {
  name: string;
  size: number;
  stream(): Readable;
}

// A .shp and its .dbf are inflated side by side, however few cores there are.
configure({ useWebWorkers: false, maxWorkers: 8 });

/**
 * Tests every checksum first. The workbook reader skips some, and the shapefile
 * reader cannot survive a stream that fails.
 */
export async function checkedZipMembers(file: string): Promise<Member[]> {
  const zip = new ZipReader(new BlobReader(await openAsBlob(file)));
  const entries = (await zip.getEntries())
    .filter(entry => entry.directory === false)
    .filter(({ filename }) => !filename.startsWith('__MACOSX/'));
  for (const entry of entries) {
    await entry.getData(new WritableStream(), { checkCrc32: true });
  }
  return entries.map(entry => ({
    name: entry.filename,
    size: entry.uncompressedSize,
    stream() {
      const { readable, writable } = new TransformStream<Uint8Array>();
      const stream = Readable.fromWeb(readable);
      entry.getData(writable).catch(error => stream.destroy(error));
      return stream;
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
        const sibling = path.join(dir, name);
        const { size } = await stat(sibling);
        return { name, size, stream: () => createReadStream(sibling) };
      }),
  );
}
