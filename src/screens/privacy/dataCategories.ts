import type {IconName} from '../../components/Icon';

export interface DataCategory {
  icon: IconName;
  title: string;
  description: string;
  audience: string;
  retention: string;
}

const UNTIL_DELETION = 'Until you delete your account';

export const DATA_CATEGORIES: DataCategory[] = [
  {
    icon: 'map-marker-radius-outline',
    title: 'Location',
    description:
      'Your latest precise position, only while sharing is on and you’re within 5 km of the festival. No history is kept.',
    audience: 'Friends you accept',
    retention: 'About an hour, or until you stop sharing',
  },
  {
    icon: 'account-outline',
    title: 'Name, code and friends',
    description:
      'Your display name, friend code, festival and friend list. Anyone who enters your code sees your name.',
    audience: 'You and your friends',
    retention: UNTIL_DELETION,
  },
  {
    icon: 'flag-variant-outline',
    title: 'Meet Here pins',
    description:
      'Your pin’s place, note and time, and your replies to friends’ pins.',
    audience: 'Friends you accept',
    retention: 'About 3 hours',
  },
  {
    icon: 'star-outline',
    title: 'Starred sets',
    description: 'A backup of your stars.',
    audience: 'You, and friends if you choose',
    retention: UNTIL_DELETION,
  },
  {
    icon: 'trophy-outline',
    title: 'Stats and badges',
    description:
      'Stages visited, distance and main-stage time. Sent only while sharing is on, never with a route.',
    audience: 'You and your friends',
    retention: UNTIL_DELETION,
  },
  {
    icon: 'tent',
    title: 'Saved places',
    description: 'Your tent, car and other places never leave this phone.',
    audience: 'Only you',
    retention: 'Until you remove them',
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    description:
      'What failed, and on which model of phone. Never a position, name or code.',
    audience: 'The Pennant team',
    retention: '90 days',
  },
];
