import type {FestivalPack} from '../../domain/festival/schemas';
import {createClock} from '../../src/services/clock';
import {fetchSnapshot} from '../../src/state/festival/packDownload';
import type {PhoneStatus} from '../relay/relayMessages';
import {joinFestival} from './joinFestival';
import {createNodeBackend} from './nodeBackend';
import type {PhoneRegistry} from './phoneRegistry';
import {repeatTask} from './repeatTask';
import type {SimulatedUser} from './simulatedUser';

async function fetchPack({
  festivalId,
  festivalProjectId,
}: PhoneStatus): Promise<FestivalPack | null> {
  const {festivalCatalog, dispose} = createNodeBackend(festivalProjectId);
  try {
    const festival = await festivalCatalog.getFestival(festivalId);
    return (
      festival &&
      (await fetchSnapshot({festivalCatalog, clock: createClock()}, festival))
    );
  } finally {
    await dispose();
  }
}

/** Keeps `users` at the festival of the phone that joined one last. */
export function startFestivalTracking(
  users: SimulatedUser[],
  phones: PhoneRegistry,
): void {
  let currentFestivalId: string | undefined;
  repeatTask('joinFestival', async () => {
    const [phone] = phones.listPhones();
    if (!phone || phone.festivalId === currentFestivalId) {
      return;
    }
    const pack = await fetchPack(phone);
    if (pack) {
      await Promise.all(users.map(user => joinFestival(user, pack)));
    }
    currentFestivalId = phone.festivalId;
  });
}
