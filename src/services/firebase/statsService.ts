import {collection, getDocs, query, where} from 'firebase/firestore/lite';

import {CALLABLES} from '../../../domain/backend/callables';
import {statsSchema} from '../../../domain/stats/schemas';
import type {StatsService} from '../backendServices';
import type {AdapterContext} from './adapterContext';
import {parseDocuments} from './documents';
import {runRequest} from './requests';

export function createStatsService({
  firestore,
  callFunction,
}: AdapterContext): StatsService {
  return {
    reportStats: (festivalId, totals) =>
      callFunction(CALLABLES.reportStats, {festivalId, totals}),
    listFriendStats: (uid, festivalId) =>
      runRequest('listFriendStats', async () => {
        const friendStats = query(
          collection(firestore, 'stats'),
          where('readerUids', 'array-contains', uid),
          where('festivalId', '==', festivalId),
        );
        return parseDocuments(statsSchema, await getDocs(friendStats));
      }),
  };
}
