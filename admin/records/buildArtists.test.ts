import {buildFestivalSource} from '../../tests/support/publisherFixtures';
import {buildRecords, EMPTY_RECORDS} from './buildRecords';

/** Each of `artistCells` is "artist,genres,link" and gets its own slot. */
function listArtists(...artistCells) {
  const rows = artistCells.map(
    (cells, index) => `Foundry,Sat,1${index}:00-1${index}:45,${cells}`,
  );
  const source = buildFestivalSource(rows, {
    header: 'stage,date,time,artist,genres,link',
  });
  return buildRecords(source, EMPTY_RECORDS).records.artists;
}

it('merges the rows of one artist', () => {
  expect(
    listArtists(
      'ODD HOURS,Techno',
      'Odd Hours,Dub,https://example.com/odd',
      'Odd Hours,Techno',
    ),
  ).toMatchObject([
    {
      name: 'Odd Hours',
      genres: ['Techno', 'Dub'],
      streamingUrl: 'https://example.com/odd',
    },
  ]);
});

it('merges genres regardless of case', () => {
  const artists = listArtists('Odd Hours,hip-hop', 'Edie Blue,Hip-Hop');

  expect(artists.map(artist => artist.genres)).toEqual([
    ['Hip-Hop'],
    ['Hip-Hop'],
  ]);
});

it('makes each placeholder a separate artist', () => {
  expect(listArtists('TBA', 'TBA')).toMatchObject([
    {name: 'TBA'},
    {name: 'TBA'},
  ]);
});
