import path from 'node:path';

import {z} from 'zod';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'tests'];

const autolinkingConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({platforms: z.record(z.string(), z.unknown())}),
  ),
});

const sourceMapSchema = z.object({sources: z.array(z.string()).min(1)});

/** `config` is the output of `react-native config`. */
export function findUnlinkedPackages(config: unknown): string[] {
  return Object.entries(autolinkingConfigSchema.parse(config).dependencies)
    .filter(([, {platforms}]) => !platforms.android || !platforms.ios)
    .map(([packageName]) => packageName);
}

/** Returns paths relative to `projectDirectory`. */
export function findDevelopmentSources(
  sourceMap: unknown,
  projectDirectory: string,
): string[] {
  return sourceMapSchema
    .parse(sourceMap)
    .sources.map(source => path.relative(projectDirectory, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        source.startsWith(directory + path.sep),
      ),
    );
}
