import {PublisherError} from '../errors';
import {festivalIdSchema} from '../source/festivalConfig';
import {parseWithSchema} from '../source/sourceFiles';
import {
  type CommandContext,
  confirmOnRealProject,
  runWithStore,
} from './commandContext';

export interface RemoveOptions {
  project: string;
}

export async function runRemoveCommand(
  festivalId: string,
  {project}: RemoveOptions,
  context: CommandContext,
): Promise<void> {
  parseWithSchema(festivalIdSchema, festivalId, `festival id "${festivalId}"`);
  await confirmOnRealProject(context, project, `Remove "${festivalId}"`);
  await runWithStore(context, project, async store => {
    if (!(await store.removeFestival(festivalId))) {
      const publishedIds = await store.listFestivalIds();
      throw new PublisherError(
        `festival "${festivalId}" is not published in ${project}; published: ${publishedIds.join(', ') || 'none'}`,
      );
    }
    context.writeOutput(`Removed "${festivalId}" from ${project}.\n`);
  });
}
