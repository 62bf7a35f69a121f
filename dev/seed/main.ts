import {parseArgs} from 'node:util';

import {EMULATOR_PROJECT_ID} from '../emulatorBackend';
import {runScript} from '../scripts/runScript';
import {SAMPLE_DIRECTORIES, seedProject} from './seedProject';

runScript(async () => {
  const {values, positionals} = parseArgs({
    options: {project: {type: 'string', default: EMULATOR_PROJECT_ID}},
    allowPositionals: true,
  });
  const directories = await seedProject({
    projectId: values.project,
    sourceDirectories:
      positionals.length > 0 ? positionals : SAMPLE_DIRECTORIES,
  });
  console.log(`Seeded ${values.project} from ${directories.join(', ')}`);
});
