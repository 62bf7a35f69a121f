import type {Listener, Unsubscribe} from '../../../src/services/subscription';
import type {FakeDeviceServices} from '../../fakes/fakeDeviceServices';
import type {ObservableValue} from '../../fakes/observable';

export interface Banner {
  /** A banner with the same id replaces the earlier one. */
  id: string;
  label: string;
  title?: string;
  body: string;
  onPress?: () => void;
}

function watchAppendedItems<Item>(
  list: ObservableValue<Item[]>,
  listener: Listener<Item>,
): Unsubscribe {
  let itemCount = list.getValue().length;
  return list.subscribe(items => {
    items.slice(itemCount).forEach(item => listener(item));
    itemCount = items.length;
  });
}

/** Reports everything for which a phone would show its own interface. */
export function watchBanners(
  {links, notifications, permissions, share}: FakeDeviceServices,
  listener: Listener<Banner>,
): Unsubscribe {
  const createTextListener = (label: string) => (body: string) =>
    listener({id: label, label, body});

  const subscriptions = [
    watchAppendedItems(share.sharedTexts, createTextListener('Shared')),
    watchAppendedItems(share.copiedTexts, createTextListener('Copied')),
    watchAppendedItems(links.openedUrls, createTextListener('Opened link')),
    watchAppendedItems(notifications.shown, notification =>
      listener({
        ...notification,
        label: 'Pennant · now',
        onPress: () => notifications.pressNotification(notification),
      }),
    ),
    permissions.settingsOpenCount.subscribe(openCount => {
      if (openCount > 0) {
        listener({
          id: 'settings',
          label: 'System settings',
          body: 'Change permissions in the dev panel.',
        });
      }
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
