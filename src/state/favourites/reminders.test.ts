import {MINUTE_MS} from '../../../domain/time/units';
import {
  buildFestival,
  buildFestivalPack,
  buildLineupSet,
  parseTime,
} from '../../../tests/support/festivalBuilders';
import {
  buildNamedSet,
  buildPackOfSets,
  buildTestPlan,
} from '../../../tests/support/planBuilders';
import {
  advanceTime,
  createTestServices,
  launchAppAtFestival,
} from '../../../tests/support/testApp';
import {openFestival} from '../festival/thunks';
import {settingsChanged} from '../settings/slice';
import {selectToast} from '../toast/slice';
import {saveClashResolutions, toggleFavourite} from './thunks';

const SET_A = buildNamedSet('A', '20:00-21:00');
const SET_B = buildNamedSet('B', '21:30-22:30', 'foundry');

async function launchWithFavourites(sets, services = createTestServices()) {
  const app = await launchAppAtFestival({
    pack: buildPackOfSets(sets),
    services,
  });
  sets.forEach(set => app.store.dispatch(toggleFavourite(set.id)));
  return app;
}

async function listScheduled({services}) {
  await advanceTime();
  return [...services.notifications.scheduled.getValue()].sort(
    (left, right) => left.triggerAt - right.triggerAt,
  );
}

/** The app finds the new version at its next half-hourly check. */
async function publishUpdate({services}, sets) {
  const pack = buildPackOfSets(sets);
  services.festivalCatalog.publishPack({
    ...pack,
    festival: {...pack.festival, lineupVersion: 2},
  });
  await advanceTime(31 * MINUTE_MS);
}

describe('set reminders', () => {
  it('reminds of the first set by the lead time, and opens that set', async () => {
    const app = await launchWithFavourites([SET_A]);

    expect(await listScheduled(app)).toMatchObject([
      {
        title: 'A starts at 20:00',
        body: 'At Meridian',
        triggerAt: parseTime('19:50'),
        target: {screen: 'SetDetails', setId: 'A'},
      },
    ]);
  });

  it.each([
    [5, '21:17'],
    [10, '21:12'],
    [15, '21:07'],
  ])(
    'adds the walk to a lead time of %i min',
    async (reminderLeadMinutes, expected) => {
      const app = await launchWithFavourites([SET_A, SET_B]);

      app.store.dispatch(settingsChanged({reminderLeadMinutes}));

      expect((await listScheduled(app))[1]).toMatchObject({
        body: 'Leave by 21:22 · 8 min walk to Foundry',
        triggerAt: parseTime(expected),
      });
    },
  );

  it('cancels every reminder when reminders are turned off', async () => {
    const app = await launchWithFavourites([SET_A]);
    await advanceTime();

    app.store.dispatch(settingsChanged({reminderLeadMinutes: null}));

    expect(await listScheduled(app)).toEqual([]);
  });

  it('keeps only the reminder of the remaining favourite', async () => {
    const app = await launchWithFavourites([SET_A, SET_B]);
    await advanceTime();

    app.store.dispatch(toggleFavourite('A'));

    expect(await listScheduled(app)).toMatchObject([
      {title: 'B starts at 21:30'},
    ]);
  });

  it('follows a split', async () => {
    const sets = [SET_A, buildNamedSet('B', '20:30-21:30', 'foundry')];
    const app = await launchWithFavourites(sets);

    app.store.dispatch(
      saveClashResolutions(buildTestPlan(sets, {'A/B': 'split'}).resolutions),
    );

    expect((await listScheduled(app))[1]).toMatchObject({
      title: 'Join B at 20:49',
      triggerAt: parseTime('20:31'),
    });
  });

  it.each([
    ['first', ['A']],
    ['second', ['A', 'B']],
  ])(
    'reminds once of each attended set of a nested pair after the choice %s',
    async (choice, expected) => {
      const sets = [buildNamedSet('A', '20:00-23:30'), SET_B];
      const app = await launchWithFavourites(sets);

      app.store.dispatch(
        saveClashResolutions(buildTestPlan(sets, {'A/B': choice}).resolutions),
      );

      expect(
        (await listScheduled(app)).map(({target}) => target.setId),
      ).toEqual(expected);
    },
  );

  it('moves with its set', async () => {
    const app = await launchWithFavourites([SET_A]);

    await publishUpdate(app, [buildNamedSet('A', '22:00-23:00')]);

    expect(await listScheduled(app)).toMatchObject([
      {triggerAt: parseTime('21:50')},
    ]);
  });

  it('is cancelled with its set', async () => {
    const app = await launchWithFavourites([SET_A]);

    await publishUpdate(app, [{...SET_A, status: 'cancelled'}]);

    expect(await listScheduled(app)).toEqual([]);
  });

  it('schedules none for a set that is over', async () => {
    const app = await launchWithFavourites([buildNamedSet('A', '15:00-16:00')]);

    expect(await listScheduled(app)).toEqual([]);
  });

  it('schedules none for a festival that is not active', async () => {
    const app = await launchWithFavourites([SET_A]);
    app.services.festivalCatalog.publishPack(
      buildFestivalPack({festival: buildFestival({id: 'neon-mesa'})}),
    );

    await app.store.dispatch(openFestival('neon-mesa'));

    expect(await listScheduled(app)).toEqual([]);
  });

  it.each(['undetermined', 'blocked'])(
    'is skipped silently while the permission is %s',
    async status => {
      const services = createTestServices();
      services.permissions.statuses.notifications.setValue(status);

      const app = await launchWithFavourites([SET_A], services);

      expect(await listScheduled(app)).toEqual([]);
      expect(selectToast(app.store.getState())).toBeNull();
    },
  );
});

describe('with 60 favourites', () => {
  const sets = Array.from({length: 60}, (_value, index) => {
    const start = parseTime('19:15') + index * 10 * MINUTE_MS;
    return buildLineupSet({
      id: `set-${index + 1}`,
      start,
      end: start + 10 * MINUTE_MS,
    });
  });

  it('schedules the nearest 50', async () => {
    const reminders = await listScheduled(await launchWithFavourites(sets));

    expect(reminders).toHaveLength(50);
    expect(reminders.at(-1).target.setId).toBe('set-50');
  });

  it('schedules the next one when the first has passed', async () => {
    const app = await launchWithFavourites(sets);

    await advanceTime(7 * MINUTE_MS);

    expect((await listScheduled(app)).at(-1).target.setId).toBe('set-51');
  });
});
