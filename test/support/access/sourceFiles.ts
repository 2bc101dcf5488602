import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '..', '..', '..');
const SOURCE_DIRECTORIES = ['app', 'components', 'functions/src', 'hooks', 'services', 'state'];

export function readProjectFile(path: string): string {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

/** Every production file that can reach Firestore. */
export function readSourceFiles(): { path: string; text: string }[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => `${directory}/${name}`),
  ).map((path) => ({ path, text: readProjectFile(path) }));
}

/** The first capture group of every match of the global `patterns` in `text`. */
export function listCaptures(text: string, patterns: RegExp[]): string[] {
  return patterns.flatMap((pattern) => [...text.matchAll(pattern)].map((match) => match[1] ?? ''));
}
