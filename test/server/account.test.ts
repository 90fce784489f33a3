import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

test('every account reads itself and sets its language', async () => {
  for (const self of [
    await server.dealer({ status: 'suspended' }),
    await server.reviewer(),
  ]) {
    await ok(self.put('/me/language', { language: 'ko' }));
    expect(await ok(self.get('/me'))).toMatchObject({
      id: self.id,
      authId: self.id,
      role: self.role,
      language: 'ko',
      photoUrl: null,
    });
  }
});

test('support is reached at the sender of mail, unless a setting says otherwise', async () => {
  expect(await ok(server.client().get('/operator'))).toMatchObject({
    supportEmail: 'operations@example.com',
    supportPhone: null,
    retentionDays: { idCard: 30, suspensionMark: 365 },
  });
});
