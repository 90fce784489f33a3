import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { limits } from '@chulgo/domain';
import { ok, outcome } from '../support/client';
import { advanceDeal } from '../support/deals';
import { filesOf, redAndBlue, tryUpload, uploadPhoto } from '../support/photos';
import { useServer } from '../support/server';

const server = useServer();

test('each kind of photo is read only by those whom it is for, and reading an ID is audited', async () => {
  const callers = {
    owner: await server.dealer(),
    rival: await server.dealer(),
    reviewer: await server.reviewer(),
    partner: await server.partner(),
    otherPartner: await server.partner(),
  };
  const { owner, reviewer, partner } = callers;
  async function readersOf({ path }) {
    const readers = [];
    for (const [name, caller] of Object.entries(callers)) {
      const { status, headers } = await caller.get(path);
      expect([200, 404]).toContain(status);
      expect(headers.get('cache-control')).toBe('private, no-store');
      readers.push(...(status === 200 ? [name] : []));
    }
    return readers;
  }

  const idCard = await uploadPhoto(owner, 'idCard');
  const profile = await uploadPhoto(owner, 'profile');
  const delivery = await uploadPhoto(owner);
  expect(await readersOf(profile)).toEqual(['owner', 'reviewer']);
  expect(await readersOf(delivery)).toEqual(['owner']);

  const { dealId } = await partner.award(owner);
  await advanceDeal(server, owner, dealId, 'photos');
  await ok(owner.put(`/deals/${dealId}/photos/${delivery.id}`));
  await ok(owner.patch('/me/profile', { photoPath: profile.path }));
  expect(await readersOf(idCard)).toEqual(['owner', 'reviewer']);
  expect(await readersOf(profile)).toEqual([
    'owner',
    'reviewer',
    'partner',
    'otherPartner',
  ]);
  expect(await readersOf(delivery)).toEqual(['owner', 'partner']);
  expect(await outcome(server.client().get(profile.path))).toBe(
    '401 unauthenticated',
  );

  await ok(reviewer.get(`${idCard.path}?size=thumb`));
  expect(
    await server.sql(
      `select actor_id, subject_id from audit_log where action = 'readIdCard' order by id`,
    ),
  ).toEqual(
    [owner, reviewer, reviewer].map(({ id }) => ({
      actor_id: id,
      subject_id: owner.id,
    })),
  );
});

test('an applicant uploads nothing but an ID', async () => {
  const applicant = await server.dealer({ status: 'draft' });
  expect(
    await filesOf(server, await uploadPhoto(applicant, 'idCard')),
  ).toHaveLength(2);
  await expect(uploadPhoto(applicant, 'profile')).rejects.toThrow(
    'not_approved',
  );
});

test('an upload that names its id can be repeated, but never replaced', async () => {
  const [dealer, rival] = [await server.dealer(), await server.dealer()];
  const id = randomUUID();
  const send = async (sender, width) =>
    tryUpload(
      sender,
      await redAndBlue(width).png().toBuffer(),
      `kind=idCard&id=${id}`,
    );
  const { path } = await ok(send(dealer, 100));
  const first = await ok(dealer.get(path));

  expect(await ok(send(dealer, 100))).toEqual({ path: `/media/${id}` });
  expect(await ok(send(dealer, 200))).toEqual({ path });
  expect(await outcome(send(rival, 200))).toBe('404 not_found');
  expect(await ok(dealer.get(path))).toEqual(first);
});

test('unattached uploads are limited, and old ones give way to new', async () => {
  const dealer = await server.dealer();
  const oldest = await uploadPhoto(dealer);
  await server.sql(
    `insert into media (owner_id, kind, content_hash) select $1, 'delivery', '' from generate_series(1, $2)`,
    [dealer.id, limits.unattachedUploads - 3],
  );
  const jpeg = await redAndBlue().jpeg().toBuffer();
  const burst = await Promise.all(
    Array.from({ length: 5 }, () => outcome(tryUpload(dealer, jpeg))),
  );
  expect(burst.sort()).toEqual([
    '201',
    '201',
    ...Array(3).fill('429 rate_limited'),
  ]);

  await server.sql(
    `update media set created_at = now() - interval '11 minutes' where owner_id = $1`,
    [dealer.id],
  );
  expect(await outcome(tryUpload(dealer, jpeg))).toBe('201');
  await expect.poll(() => filesOf(server, oldest)).toEqual([]);
});

test('an upload that is cut off leaves no original behind', async () => {
  const dealer = await server.dealer();
  const waitingRoom = await mkdtemp(join(tmpdir(), 'chulgo-waiting-'));
  vi.stubEnv('TMPDIR', waitingRoom);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(waitingRoom, { recursive: true });
  });
  const sending = request(`${server.url}/media?kind=idCard`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${dealer.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => {});
  sending.write('--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n');
  sending.write(Buffer.alloc(500_000));
  await expect.poll(() => readdir(waitingRoom)).toHaveLength(1);

  sending.destroy();
  await uploadPhoto(dealer);
  await expect.poll(() => readdir(waitingRoom)).toEqual([]);
});

test('a media folder that has gone is an outage', async () => {
  const dealer = await server.dealer();
  const { path } = await uploadPhoto(dealer);
  const folder = server.env.MEDIA_DIR;
  await rename(folder, `${folder}-away`);
  onTestFinished(() => rename(`${folder}-away`, folder));
  expect(await outcome(dealer.get(path))).toBe('503 unavailable');
});
