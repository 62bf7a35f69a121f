import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

import packageJson from '../../../package.json' with {type: 'json'};

const CACHE_DIRECTORY = `node_modules/.cache/worklets-${packageJson.dependencies['react-native-worklets']}`;
export const PROJECT_SOURCE_PATH = /^(?!.*\/node_modules\/).*\.tsx?$/;
export const LIBRARY_SOURCE_PATH =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;
/** A worklet has a directive, or is passed to a function that one of these packages exports. */
const WORKLET_MARKER =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;

async function transformWorklets(
  source: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {plugins: ['jsx']},
    plugins: [
      [
        'react-native-worklets/plugin',
        {disableSourceMaps: true, omitNativeOnlyData: true},
      ],
    ],
  });
  return result?.code ?? source;
}

/** Reanimated reads the dependencies of a hook from the closure that the Babel plugin records. */
export function createWorkletsPlugin(pathPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: pathPatterns,
        code: WORKLET_MARKER,
      },
      async handler(source, filename) {
        const sourceHash = createHash('sha256').update(source).digest('hex');
        const cachePath = path.join(CACHE_DIRECTORY, sourceHash);
        if (!existsSync(cachePath)) {
          // The rename is atomic, so a concurrent build never reads a partial file.
          const temporaryPath = path.join(CACHE_DIRECTORY, randomUUID());
          const code = await transformWorklets(source, filename);
          await mkdir(CACHE_DIRECTORY, {recursive: true});
          await writeFile(temporaryPath, code);
          await rename(temporaryPath, cachePath);
        }
        return {code: await readFile(cachePath, 'utf8'), map: null};
      },
    },
  };
}
