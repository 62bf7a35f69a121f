import {readFileSync, statSync} from 'node:fs';
import {z} from 'zod';

import {PublisherError} from '../errors';
import {cleanText} from '../names';

const MAX_FILE_SIZE_MB = 20;
const BYTES_PER_MB = 1_000_000;

export function readTextFile(filePath: string): string {
  const stats = statSync(filePath, {throwIfNoEntry: false});
  if (!stats?.isFile()) {
    throw new PublisherError(`${filePath}: file not found`);
  }
  const sizeMb = stats.size / BYTES_PER_MB;
  if (sizeMb > MAX_FILE_SIZE_MB) {
    throw new PublisherError(
      `${filePath}: file size ${sizeMb.toFixed(1)} MB exceeds the limit of ${MAX_FILE_SIZE_MB} MB`,
    );
  }
  const bytes = readFileSync(filePath);
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new PublisherError(
      `${filePath}: the file is not UTF-8 text; save it with UTF-8 encoding (in a spreadsheet, as "CSV UTF-8")`,
    );
  }
}

/** V8 reports the character offset of a syntax error; editors navigate by line. */
function locateSyntaxError(
  filePath: string,
  text: string,
  message: string,
): string {
  const offset = /at position (\d+)/.exec(message)?.[1];
  return offset === undefined
    ? filePath
    : `${filePath} line ${text.slice(0, Number(offset)).split('\n').length}`;
}

export function readJsonFile(filePath: string): unknown {
  const text = readTextFile(filePath);
  try {
    return JSON.parse(text);
  } catch (error) {
    const message = cleanText(String(error));
    const location = locateSyntaxError(filePath, text, message);
    throw new PublisherError(`${location}: invalid JSON (${message})`);
  }
}

/** Throws a `PublisherError` with one line per issue, each starting with `location`. */
export function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({path, message}) =>
    [location, z.core.toDotPath(path), message].filter(Boolean).join(': '),
  );
  throw new PublisherError(lines.join('\n'));
}
