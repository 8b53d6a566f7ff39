import { sqlite } from '../support/phone/sqlite';

const { sharedWorkspace } = jest.requireActual('../../src/context/sharedWorkspace');

test('a start that failed is tried again, and one that worked is kept when the app is mounted anew', async () => {
  sqlite.rows('PRAGMA user_version = 99');
  await expect(sharedWorkspace()).rejects.toThrow('newerDatabase');
  await sqlite.install();
  expect(await sharedWorkspace()).toBe(await sharedWorkspace());
});
