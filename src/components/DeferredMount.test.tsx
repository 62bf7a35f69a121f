import {render} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';

import {DeferredMount} from './DeferredMount';

function CommitProbe({name, onCommit}) {
  useLayoutEffect(() => {
    onCommit(name);
  }, [name, onCommit]);
  return null;
}

/** The sibling comes last, so it commits first only when the child is deferred. */
function buildTree(childKey, version, onCommit) {
  return (
    <>
      <DeferredMount>
        <CommitProbe
          key={childKey}
          name={`child ${version}`}
          onCommit={onCommit}
        />
      </DeferredMount>
      <CommitProbe name={`sibling ${version}`} onCommit={onCommit} />
    </>
  );
}

it.each([
  ['defers a child with a new key', 'second', ['sibling 2', 'child 2']],
  [
    'updates a child with the same key at once',
    'first',
    ['child 2', 'sibling 2'],
  ],
])('%s', (_name, childKey, expectedCommits) => {
  const onCommit = jest.fn();
  const {rerender} = render(buildTree('first', 1, onCommit));
  onCommit.mockClear();

  rerender(buildTree(childKey, 2, onCommit));

  expect(onCommit.mock.calls.flat()).toEqual(expectedCommits);
});
