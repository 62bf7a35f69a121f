import {execFile} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';

/** Applies `[pattern, replacement]` pairs to the lineup file and publishes it with the maintainer's command. */
export async function publishLineupEdits({projectId, directory}, edits) {
  const lineupPath = join(directory, 'lineup.csv');
  const editedText = edits.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    await readFile(lineupPath, 'utf8'),
  );
  await writeFile(lineupPath, editedText);
  await promisify(execFile)('npm', [
    'run',
    'festival',
    '--',
    'publish',
    directory,
    '--project',
    projectId,
  ]);
}
