import {DAY_MS, MINUTE_MS} from '../../../domain/time/units';
import {advanceTime, launchAppAtFestival} from '../../../tests/support/testApp';
import {buildFriendLink, MINA} from '../../../tests/support/userBuilders';

async function deliverMessage(services, kind) {
  services.push.deliverMessage({
    id: 'message-1',
    kind,
    senderUid: MINA.uid,
    createdAt: Date.now(),
    expiresAt: Date.now() + DAY_MS,
  });
  await advanceTime();
}

describe.each([
  ['friendRequest', 'pending', 'Mina sent you a friend request'],
  ['friendAccepted', 'accepted', 'Mina accepted your request'],
])('a %s message', (kind, status, title) => {
  it('shows a notification that names the sender', async () => {
    const {services} = await launchAppAtFestival();
    services.friends.watchLinks.emitValue([buildFriendLink(MINA, {status})]);

    await deliverMessage(services, kind);

    expect(services.notifications.shown.getValue()).toMatchObject([
      {title, target: {screen: 'Friends'}},
    ]);
  });

  it('waits for a link that arrives after it', async () => {
    const {services} = await launchAppAtFestival();
    await deliverMessage(services, kind);

    services.friends.watchLinks.emitValue([buildFriendLink(MINA, {status})]);
    await advanceTime();

    expect(services.notifications.shown.getValue()).toMatchObject([{title}]);
  });

  it('shows nothing when the link no longer exists', async () => {
    const {services} = await launchAppAtFestival();

    await deliverMessage(services, kind);
    await advanceTime(MINUTE_MS);

    expect(services.notifications.shown.getValue()).toEqual([]);
  });
});
