import { expect, test } from 'vitest';
import { hashToken } from '../../server/src/auth/tokens';
import { accounts, sessions } from '../../server/src/db/schema';
import { actorsOf } from '../support/actors';
import { startDatabase } from './rig/site';

// Here, because the other tests may have only an ordinary user.
test('row-level security holds when DATABASE_URL names a superuser', async () => {
  const { db } = await startDatabase();
  const { dealer } = actorsOf({ db });
  const [{ id, token }] = await Promise.all([dealer(), dealer()]);
  const everyRowOf = table =>
    db.as({ tokenHash: hashToken(token), allowed: ['approved'] }, tx =>
      tx.select().from(table),
    );

  expect(await everyRowOf(accounts)).toMatchObject([{ id }]);
  await expect(everyRowOf(sessions)).rejects.toMatchObject({
    cause: { message: 'permission denied for table sessions' },
  });
});
