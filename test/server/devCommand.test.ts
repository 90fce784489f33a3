import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { urlOfDatabase } from '../../dev/postgres';
import { prepareDatabase } from '../../dev/seed/prepareDatabase';
import { OperatorError } from '../../server/src/operatorError';
import { runDev } from '../support/devCommand';
import { randomName, randomPassword } from '../support/samples';

const hangsUp = createServer(socket => socket.destroy());
const notPostgres = () =>
  `postgres://nobody@127.0.0.1:${hangsUp.address().port}/none`;

beforeAll(() => once(hangsUp.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(hangsUp.close(), 'close'));

test('npm run dev says in one line that its port is busy', async () => {
  const PORT = String(hangsUp.address().port);
  expect(await runDev({ PORT, DATABASE_URL: notPostgres() }).ended).toEqual({
    code: 1,
    lines: [expect.stringMatching(`^Port ${PORT} .* set PORT`)],
  });
});

test('npm run dev says in one line that PostgreSQL is out of reach', async () => {
  expect(await runDev({ DATABASE_URL: notPostgres() }).ended).toEqual({
    code: 1,
    lines: [
      expect.stringMatching(/^Cannot reach PostgreSQL .* set DATABASE_URL/),
    ],
  });
});

test('a refused login or a malformed address names the setting, and never the password', async () => {
  const password = randomPassword();
  const refused = Object.assign(new URL(urlOfDatabase('none')), {
    username: randomName('nobody'),
    password,
  });
  for (const url of [
    refused.href,
    `nobody ${password}`,
    new URL('/', notPostgres()).href,
  ]) {
    const error = await prepareDatabase(url).catch(thrown => thrown);
    expect(error).toBeInstanceOf(OperatorError);
    expect(error.message).toMatch(/^.*set DATABASE_URL.*$/i);
    expect(error.message).not.toContain(password);
  }
});
