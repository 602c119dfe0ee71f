import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|ttf|ico|svg)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes a .br and a .gz file beside each compressible file under `directory`. */
export async function precompressFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
  await Promise.all(compressibleNames.map((name) => precompressFile(path.join(directory, name))));
}

async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(content));
  }
}
