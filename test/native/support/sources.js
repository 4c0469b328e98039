import fs from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../../..');

export function readSource(relativePath) {
  return fs.readFileSync(path.join(ROOT, relativePath), 'utf8');
}

/** Returns the text of each file under `directory` whose name ends in `suffix`. */
export function readSources(directory, suffix) {
  return fs
    .readdirSync(path.join(ROOT, directory), {recursive: true})
    .filter(filePath => filePath.endsWith(suffix))
    .map(filePath => readSource(path.join(directory, filePath)));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listMatches(source, pattern) {
  return [...source.matchAll(pattern)].map(match => match[1]);
}
