import {
  buildLineupRows,
  removeTemporaryDirectories,
  writeFestivalDirectory,
} from '../../tests/support/publisherFixtures';
import {runCli} from './runCli';

const ROWS = buildLineupRows(10);
const MOVED_ROWS = [...buildLineupRows(1, '21:00,22:00'), ...ROWS.slice(1)];
const INVALID_ROW = 'Odd Hours,,Sat,20:00,21:00';
const REAL_PROJECT = ['--project', 'pennant-live'];

const packsById = new Map();
const readAnswer = jest.fn();
const connectStore = jest.fn(async () => ({
  listFestivalIds: async () => [...packsById.keys()],
  readFestivalPack: async id => packsById.get(id) ?? null,
  commitPlan: async ({next}) => packsById.set(next.festival.id, next),
  removeFestival: async id => packsById.delete(id),
  close: async () => {},
}));

async function runCommand(...args) {
  const streams = {stdout: '', stderr: ''};
  const exitCode = await runCli(args, {
    writeOutput: text => (streams.stdout += text),
    writeError: text => (streams.stderr += text),
    readAnswer,
    connectStore,
  });
  return {exitCode, ...streams};
}

function validateRows(rows, ...flags) {
  return runCommand('validate', writeFestivalDirectory(rows), ...flags);
}

function publishRows(rows, ...flags) {
  return runCommand('publish', writeFestivalDirectory(rows), ...flags);
}

function getPublishedVersion() {
  return packsById.get('testfield')?.festival.lineupVersion ?? null;
}

afterEach(() => {
  packsById.clear();
  jest.clearAllMocks();
  removeTemporaryDirectories();
});

it('rejects an unknown option', async () => {
  expect(await publishRows(ROWS, '--dryrun')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("unknown option '--dryrun'"),
  });
});

describe('validate', () => {
  it('prints a summary', async () => {
    expect(await validateRows(ROWS)).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Testfield: 10 sets on 1 stage'),
    });
  });

  it('does not connect to Firebase', async () => {
    await validateRows(ROWS);

    expect(connectStore).not.toHaveBeenCalled();
  });

  it('fails with the line and cause of an invalid row', async () => {
    expect(await validateRows([...ROWS, INVALID_ROW])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(
        'lineup.csv line 12 (Odd Hours): stage is missing',
      ),
    });
  });

  it('prints only JSON on stdout with --json', async () => {
    const {stdout} = await validateRows(
      [...ROWS, INVALID_ROW],
      '--json',
      '--skip-invalid-rows',
    );

    expect(Object.keys(JSON.parse(stdout)).join(' ')).toBe(
      'festival stages artists sets pathNodes pathEdges facilities areas',
    );
  });
});

describe('publish', () => {
  it("defaults to the emulators' project", async () => {
    await publishRows(ROWS);

    expect(connectStore).toHaveBeenCalledWith('demo-pennant');
  });

  it.each([
    ['a moved set', 2, MOVED_ROWS, []],
    ['unchanged input', 1, ROWS, []],
    ['--dry-run', 1, MOVED_ROWS, ['--dry-run']],
    ['an invalid row', 1, [...MOVED_ROWS, INVALID_ROW], []],
    [
      '--skip-invalid-rows',
      2,
      [...MOVED_ROWS, INVALID_ROW],
      ['--skip-invalid-rows'],
    ],
    ['no valid row', 1, [INVALID_ROW], ['--skip-invalid-rows', '--force']],
    ['20% cancelled', 2, ROWS.slice(2), []],
    ['30% cancelled', 1, ROWS.slice(3), []],
    ['30% cancelled and --force', 2, ROWS.slice(3), ['--force']],
  ])(
    'with %s ends at version %d',
    async (_description, expected, rows, flags) => {
      await publishRows(ROWS);

      await publishRows(rows, ...flags);

      expect(getPublishedVersion()).toBe(expected);
    },
  );

  it('lists the changes in a dry run', async () => {
    await publishRows(ROWS);

    const {stdout} = await publishRows(MOVED_ROWS, '--dry-run');

    expect(stdout).toContain('Moved (1):\n  Artist 0');
  });

  it('lists the set that a skipped row leaves unchanged', async () => {
    await publishRows([...ROWS, 'Odd Hours,Foundry,Sat,20:00,21:00']);

    const {stdout} = await publishRows(
      [...ROWS, INVALID_ROW],
      '--skip-invalid-rows',
    );

    expect(stdout).toContain('because of an invalid row (1):\n  Odd Hours');
  });

  it.each([[[]], [['--dry-run']]])(
    'explains the cancellation limit with the flags %j',
    async flags => {
      await publishRows(ROWS);

      const {stderr} = await publishRows(ROWS.slice(3), ...flags);

      expect(stderr).toContain('cancel 3 of 10 sets, more than 20%');
    },
  );

  it('refuses a fourth festival', async () => {
    for (const id of ['a', 'b', 'c']) {
      await runCommand('publish', writeFestivalDirectory(ROWS, {id}));
    }

    expect(await publishRows(ROWS)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('3 festivals, and a, b, c are published'),
    });
  });

  it.each([
    ['y', 1],
    ['Yes', 1],
    ['n', null],
    ['', null],
  ])(
    'on a real project, after the answer "%s", ends at version %s',
    async (answer, expected) => {
      readAnswer.mockResolvedValueOnce(answer);

      await publishRows(ROWS, ...REAL_PROJECT);

      expect(getPublishedVersion()).toBe(expected);
    },
  );

  it('names the version and the real project in its question', async () => {
    readAnswer.mockResolvedValueOnce('n');

    await publishRows(ROWS, ...REAL_PROJECT);

    expect(readAnswer).toHaveBeenCalledWith(
      'Publish version 1 of "testfield" in the real project "pennant-live"? [y/N] ',
    );
  });
});

describe('remove', () => {
  beforeEach(() => publishRows(ROWS));

  it('removes a festival', async () => {
    await runCommand('remove', 'testfield');

    expect(getPublishedVersion()).toBeNull();
  });

  it('lists the published festivals for an unknown id', async () => {
    expect(await runCommand('remove', 'other')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('published: testfield'),
    });
  });

  it('rejects a directory in place of an id', async () => {
    const {stderr} = await runCommand('remove', 'festivals/testfield');

    expect(stderr).toContain('festival id "festivals/testfield": must be');
  });

  it('removes nothing from a real project without confirmation', async () => {
    readAnswer.mockResolvedValueOnce('n');

    await runCommand('remove', 'testfield', ...REAL_PROJECT);

    expect(getPublishedVersion()).toBe(1);
  });
});
