import storedValues from '../../../tests/fixtures/storageVersion1.json';
import {createFakeStorage} from '../../../dev/fakes/fakeStorage';
import {createTestServices, launchApp} from '../../../tests/support/testApp';
import {selectPack} from '../festival/selectors';

// The fixture is what released phones hold. Do not edit it: add a migration when a test here fails.
const storedEntries = Object.entries(storedValues);
const sliceEntries = storedEntries
  .filter(([key]) => key.startsWith('slice/'))
  .map(([key, {data}]) => [key.replace('slice/', ''), data]);

function launchOfflineOnFixture() {
  const storage = createFakeStorage(
    Object.fromEntries(
      storedEntries.map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );
  const services = {...createTestServices(), storage};
  services.network.setValue(false);
  return launchApp(services);
}

it.each(sliceEntries)('opens the stored %s slice whole', async (name, data) => {
  const {store} = await launchOfflineOnFixture();

  expect(store.getState()[name]).toMatchObject(data);
});

it('opens the stored festival whole', async () => {
  const {festival, chunkKeys} =
    storedValues['festivalManifest/harrowfield'].data;

  const {store} = await launchOfflineOnFixture();

  expect(selectPack(store.getState())).toEqual({
    festival,
    ...storedValues[chunkKeys[0]],
  });
});
