import {CALLABLES} from '../../domain/backend/callables';
import * as deployedFunctions from './index';

it('deploys exactly the callables that the app calls', () => {
  const deployedNames = Object.entries(deployedFunctions)
    .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
    .map(([name]) => name);

  expect(deployedNames.sort()).toEqual(
    Object.values(CALLABLES)
      .map(({name}) => name)
      .sort(),
  );
});
