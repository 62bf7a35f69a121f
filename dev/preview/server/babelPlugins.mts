import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {transformAsync, type TransformOptions} from '@babel/core';
import type {Plugin} from 'vite';

import packageJson from '../../../package.json' with {type: 'json'};

const WORKLETS_CACHE_DIRECTORY = `node_modules/.cache/worklets-${packageJson.dependencies['react-native-worklets']}`;
const COMPILER_CACHE_DIRECTORY = `node_modules/.cache/react-compiler-${packageJson.devDependencies['babel-plugin-react-compiler']}`;
export const PROJECT_SOURCE_PATH = /^(?!.*\/node_modules\/).*\.tsx?$/;
export const LIBRARY_SOURCE_PATH =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;
/** A worklet has a directive, or is passed to a function that one of these packages exports. */
const WORKLET_MARKER =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;
const COMPONENT_OR_HOOK_MARKER = /\bReactElement\b|\buse[A-Z]/;

const WORKLETS_OPTIONS: TransformOptions = {
  retainLines: true,
  parserOpts: {plugins: ['jsx']},
  plugins: [
    [
      'react-native-worklets/plugin',
      {disableSourceMaps: true, omitNativeOnlyData: true},
    ],
  ],
};
/** No `retainLines`: a line break that it adds after JSX text removes the text's trailing space. */
const COMPILER_OPTIONS: TransformOptions = {
  parserOpts: {plugins: ['jsx', 'typescript']},
  plugins: ['babel-plugin-react-compiler'],
};

function createCachedTransform(
  cacheDirectory: string,
  options: TransformOptions,
): (source: string, filename: string) => Promise<{code: string; map: null}> {
  return async (source, filename) => {
    const sourceHash = createHash('sha256').update(source).digest('hex');
    const cachePath = path.join(cacheDirectory, sourceHash);
    if (!existsSync(cachePath)) {
      const result = await transformAsync(source, {
        ...options,
        filename,
        babelrc: false,
        configFile: false,
      });
      // The rename is atomic, so a concurrent build never reads a partial file.
      const temporaryPath = path.join(cacheDirectory, randomUUID());
      await mkdir(cacheDirectory, {recursive: true});
      await writeFile(temporaryPath, result?.code ?? source);
      await rename(temporaryPath, cachePath);
    }
    return {code: await readFile(cachePath, 'utf8'), map: null};
  };
}

/** Memoises components and hooks, as babel.config.js does for the phone. It must see the original JSX. */
export function createReactCompilerPlugin(): Plugin {
  return {
    name: 'react-compiler',
    enforce: 'pre',
    transform: {
      filter: {id: PROJECT_SOURCE_PATH, code: COMPONENT_OR_HOOK_MARKER},
      handler: createCachedTransform(
        COMPILER_CACHE_DIRECTORY,
        COMPILER_OPTIONS,
      ),
    },
  };
}

/** Reanimated reads the dependencies of a hook from the closure that the Babel plugin records. */
export function createWorkletsPlugin(pathPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: pathPatterns, code: WORKLET_MARKER},
      handler: createCachedTransform(
        WORKLETS_CACHE_DIRECTORY,
        WORKLETS_OPTIONS,
      ),
    },
  };
}
