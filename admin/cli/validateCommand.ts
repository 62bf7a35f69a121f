import {buildFirstVersion} from '../plan/planPublish';
import {
  formatSourceReport,
  readCheckedSource,
  type SourceOptions,
} from './checkedSource';
import type {CommandContext} from './commandContext';

export interface ValidateOptions extends SourceOptions {
  json?: boolean;
}

export function runValidateCommand(
  directory: string,
  options: ValidateOptions,
  context: CommandContext,
): void {
  const source = readCheckedSource(directory, options, context);
  const pack = buildFirstVersion(source);
  const report = formatSourceReport(source, pack);
  if (options.json) {
    context.writeError(report);
    context.writeOutput(`${JSON.stringify(pack, null, 2)}\n`);
  } else {
    context.writeOutput(report);
  }
}
