import {PublisherError} from '../errors';
import {type FestivalStore, isEmulatorProject} from '../store/festivalStore';

/** The side effects of a command, passed in by the entry point. */
export interface CommandContext {
  writeOutput(text: string): void;
  writeError(text: string): void;
  readAnswer(question: string): Promise<string>;
  connectStore(projectId: string): Promise<FestivalStore>;
}

export function joinLines(lines: readonly string[]): string {
  return lines.map(line => `${line}\n`).join('');
}

export async function runWithStore(
  context: CommandContext,
  projectId: string,
  action: (store: FestivalStore) => Promise<void>,
): Promise<void> {
  const store = await context.connectStore(projectId);
  try {
    await action(store);
  } finally {
    await store.close();
  }
}

/** Throws unless the project is an emulator's or the maintainer confirms `action`. */
export async function confirmOnRealProject(
  context: CommandContext,
  projectId: string,
  action: string,
): Promise<void> {
  if (isEmulatorProject(projectId)) {
    return;
  }
  const answer = await context.readAnswer(
    `${action} in the real project "${projectId}"? [y/N] `,
  );
  if (!/^y(es)?$/i.test(answer.trim())) {
    throw new PublisherError('not confirmed; nothing was changed');
  }
}
