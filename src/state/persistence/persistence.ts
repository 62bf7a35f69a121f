import type {StoreEnhancer} from '@reduxjs/toolkit';
import {rememberEnhancer} from 'redux-remember';
import type {z} from 'zod';

import type {Services} from '../../services/services';
import {rootReducer, type RootState} from '../rootReducer';
import {writeWithReservedSpace} from './reservedSpace';
import {storedStateSchema} from './storedSlices';
import {
  getBackupKey,
  getSliceKey,
  parseStoredValue,
  serializeStoredValue,
} from './storedValue';
import {createWriteQueue} from './writeQueue';

const sliceNameSchema = storedStateSchema.keyof();
type SliceName = z.infer<typeof sliceNameSchema>;

/** The slices that the user's own actions change. The others also change with every position or check. */
const USER_EDITED_SLICE_NAMES: SliceName[] = [
  'account',
  'favourites',
  'friends',
  'map',
  'pins',
  'settings',
];

function isUserEditedKey(key: string): boolean {
  return USER_EDITED_SLICE_NAMES.map(getSliceKey).includes(key);
}

interface Persistence {
  enhancer: StoreEnhancer;
  /** Also reserves space again, without waiting for that. */
  flushState(state: RootState): Promise<void>;
  /** Call after rehydration, which would discard an earlier message. */
  reportUnreadableSlices(): void;
  stopWrites(): void;
}

/**
 * redux-remember reads all keys in one `try` and counts a failed write as saved, so this driver
 * handles failures per key and never throws.
 */
export function createPersistence(
  {storage, crashReporter}: Services,
  showError: (message: string) => void,
): Persistence {
  const initialState = rootReducer(undefined, {
    type: 'persistence/initialStateRequested',
  });
  /** Slices whose stored value could not be read or copied, and so must not be overwritten. */
  const readOnlySliceNames = new Set<SliceName>();
  const discardedTexts = new Map<string, string>();
  let hasUnreadableSlice = false;

  const writeQueue = createWriteQueue(storage, failure => {
    if (failure.isFirstFailure) {
      crashReporter.reportError(failure.error, 'writeSlice');
    }
    if (failure.isFirstFailure || isUserEditedKey(failure.key)) {
      showError(
        'Couldn’t save your latest changes. Free up some space on your phone.',
      );
    }
  });

  function parseStoredFields(name: SliceName, text: string): object | null {
    try {
      return parseStoredValue<object>(text, storedStateSchema.shape[name]);
    } catch (error) {
      crashReporter.reportError(error, `parseSlice:${name}`);
      return null;
    }
  }

  async function readBackupFields(name: SliceName): Promise<object | null> {
    const text = await storage.getItem(getBackupKey(name));
    const fields = text === null ? null : parseStoredFields(name, text);
    if (!fields) {
      hasUnreadableSlice = true;
    }
    return fields;
  }

  async function readStoredFields(name: SliceName): Promise<object | null> {
    const text = await storage.getItem(getSliceKey(name));
    if (text === null) {
      return null;
    }
    const fields = parseStoredFields(name, text);
    if (fields) {
      return fields;
    }
    await writeWithReservedSpace(storage, `unreadable/${name}`, text);
    return readBackupFields(name);
  }

  async function readSlice(name: SliceName): Promise<object> {
    try {
      return {...initialState[name], ...(await readStoredFields(name))};
    } catch (error) {
      hasUnreadableSlice = true;
      readOnlySliceNames.add(name);
      crashReporter.reportError(error, `readSlice:${name}`);
      return initialState[name];
    }
  }

  /** The first text of a key is the slice's initial state, not a change. */
  function discardWrite(key: string, text: string): void {
    const previousText = discardedTexts.get(key) ?? text;
    discardedTexts.set(key, text);
    if (text !== previousText && isUserEditedKey(key)) {
      showError(
        'Couldn’t save your latest changes. Restart Pennant and try again.',
      );
    }
  }

  function writeSlice(name: SliceName, sliceState: object): void {
    const storedFields = Object.entries(sliceState).filter(
      ([field]) => field in storedStateSchema.shape[name].shape,
    );
    const text = serializeStoredValue(Object.fromEntries(storedFields));
    if (readOnlySliceNames.has(name)) {
      discardWrite(getSliceKey(name), text);
      return;
    }
    writeQueue.enqueueWrite(getSliceKey(name), text);
    // The server has no copy of a change that was made offline.
    if (USER_EDITED_SLICE_NAMES.includes(name)) {
      writeQueue.enqueueWrite(getBackupKey(name), text);
    }
  }

  return {
    enhancer: rememberEnhancer(
      {
        getItem: name => readSlice(sliceNameSchema.parse(name)),
        setItem: (name, sliceState) =>
          writeSlice(sliceNameSchema.parse(name), sliceState),
      },
      sliceNameSchema.options,
      {
        prefix: '',
        serialize: value => value,
        unserialize: value => value,
        persistThrottle: 0,
      },
    ),
    flushState: state => {
      sliceNameSchema.options.forEach(name => writeSlice(name, state[name]));
      const flushCompletion = writeQueue.flushWrites();
      writeQueue.enqueueSpaceReservation();
      return flushCompletion;
    },
    reportUnreadableSlices: () => {
      if (hasUnreadableSlice) {
        showError(
          'Some data saved on this phone couldn’t be read. Starred sets come back when you’re online.',
        );
      }
    },
    stopWrites: writeQueue.stopWrites,
  };
}
