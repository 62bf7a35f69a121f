import {
  advanceTime,
  launchAppAtFestival,
  relaunchApp,
} from '../../../tests/support/testApp';
import {
  buildFriendLink,
  JONAS,
  MINA,
} from '../../../tests/support/userBuilders';
import {getSliceKey} from '../persistence/storedValue';
import {selectFriendsGoing} from './selectors';

const SET_ID = 'velvet-harbour-set';

function buildSharedList({uid}, festivalId = 'harrowfield') {
  return {
    uid,
    festivalId,
    addedAtBySetId: {[SET_ID]: 1},
    isShared: true,
    revision: 1,
  };
}

async function launchWithLists(lists, friends = [MINA, JONAS]) {
  const app = await launchAppAtFestival({friends});
  app.services.favourites.watchFriendFavourites.emitValue(lists);
  return app;
}

function listNames({store}) {
  return selectFriendsGoing(store.getState(), SET_ID).map(
    friend => friend.displayName,
  );
}

describe('friends’ plans', () => {
  it('lists the friends whose favourites include a set', async () => {
    const app = await launchWithLists([
      buildSharedList(JONAS),
      buildSharedList(MINA),
    ]);

    expect(listNames(app).sort()).toEqual(['Jonas', 'Mina']);
  });

  it('ignores a list for another festival', async () => {
    const app = await launchWithLists([buildSharedList(MINA, 'neon-mesa')]);

    expect(listNames(app)).toEqual([]);
  });

  it('keeps the plans after a relaunch with no connection', async () => {
    const app = await launchWithLists([buildSharedList(MINA)]);
    app.services.favourites.watchFriendFavourites.mockImplementation(
      () => () => {},
    );

    expect(listNames(await relaunchApp(app))).toEqual(['Mina']);
  });

  it('drops the plan of a friend who stops sharing', async () => {
    const app = await launchWithLists([buildSharedList(MINA)]);

    app.services.favourites.watchFriendFavourites.emitValue([]);

    expect(listNames(app)).toEqual([]);
  });

  it('erases the stored plan of a removed friend', async () => {
    const {services} = await launchWithLists([
      buildSharedList(MINA),
      buildSharedList(JONAS),
    ]);

    services.friends.watchLinks.emitValue([buildFriendLink(JONAS)]);
    await advanceTime();

    const {data} = JSON.parse(
      await services.storage.getItem(getSliceKey('friendPlans')),
    );
    expect(data.plans.map(plan => plan.uid)).toEqual(['jonas-uid']);
  });

  it('shows no plan of a user who is not a friend', async () => {
    const app = await launchWithLists([buildSharedList(MINA)], []);

    expect(listNames(app)).toEqual([]);
  });

  it('shows a plan that arrived before its friend link', async () => {
    const app = await launchWithLists([buildSharedList(MINA)], []);

    app.services.friends.watchLinks.emitValue([buildFriendLink(MINA)]);

    expect(listNames(app)).toEqual(['Mina']);
  });
});
