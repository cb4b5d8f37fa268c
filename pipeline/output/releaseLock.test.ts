import { assertVersionRaised, createReleaseLock } from './releaseLock';

const previous = createReleaseLock('2027.1.9', 'old');

it.each([
  ['2027.1.9', 'old'],
  ['2027.1.10', 'new'],
])('accepts version %s with %s content', (version, content) => {
  expect(() => assertVersionRaised(createReleaseLock(version, content), previous)).not.toThrow();
});

it.each(['2027.1.9', '2027.1.8'])('rejects changed content under version %s', (version) => {
  expect(() => assertVersionRaised(createReleaseLock(version, 'new'), previous)).toThrow(
    /not newer than 2027\.1\.9/,
  );
});
