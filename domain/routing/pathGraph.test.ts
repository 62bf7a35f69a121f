import {buildPoint} from '../../tests/support/festivalBuilders';
import {createPathGraph} from './pathGraph';

describe('createPathGraph', () => {
  it('rejects an edge whose node is missing', () => {
    const nodes = [{id: 'gate', ...buildPoint(0, 0)}];
    const edges = [{id: 'lane', fromNode: 'gate', toNode: 'barn', lengthM: 9}];

    expect(() => createPathGraph(nodes, edges)).toThrow(
      'node id "barn" is not in pathNodes',
    );
  });
});
