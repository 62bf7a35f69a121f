import {ServiceError} from '../../serviceError';
import {redactError} from './errorRedaction';

function buildError(properties) {
  return Object.assign(new Error('Mina is at 51.1537,-2.5862'), properties);
}

it.each([
  [
    'an error message',
    new TypeError('Mina is at 51.1537,-2.5862'),
    'uploadFix: TypeError',
  ],
  [
    'a service error',
    new ServiceError('refused', 'code K7M2QX9P'),
    'uploadFix: ServiceError (refused)',
  ],
  [
    'a Firebase error',
    buildError({code: 'auth/internal-error'}),
    'uploadFix: Error (auth/internal-error)',
  ],
  [
    'a native error',
    buildError({code: 'E_UNAVAILABLE'}),
    'uploadFix: Error (E_UNAVAILABLE)',
  ],
  [
    'a friend code in `code`',
    buildError({code: 'KMQXPABC'}),
    'uploadFix: Error',
  ],
  ['a thrown string', 'Mina', 'uploadFix: thrown string'],
  ['a thrown object', {name: 'Mina'}, 'uploadFix: thrown object'],
])('redacts %s', (_name, error, expectedMessage) => {
  expect(redactError(error, 'uploadFix').message).toBe(expectedMessage);
});

it('keeps only the frames of the stack', () => {
  const message = 'Meet Mina\n    at Foundry (Saturday 21:30:00)';
  const frames =
    '    at savePin (address at index.android.bundle:1:5021)\n    at apply (native)';
  const error = buildError({message, stack: `Error: ${message}\n${frames}`});

  expect(redactError(error, 'uploadPin').stack).toBe(
    `Error: uploadPin: Error\n${frames}`,
  );
});

it('drops the cause', () => {
  expect(
    redactError(buildError({cause: 'Mina'}), 'uploadFix'),
  ).not.toHaveProperty('cause');
});
