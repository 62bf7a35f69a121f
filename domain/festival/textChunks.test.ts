import {splitIntoChunks} from './textChunks';

it('splits text into chunks of at most maxLength', () => {
  expect(splitIntoChunks('abcdefg', 3)).toEqual(['abc', 'def', 'g']);
});

it('keeps a surrogate pair in one chunk', () => {
  expect(splitIntoChunks('ab🎸c', 3)).toEqual(['ab', '🎸c']);
});
