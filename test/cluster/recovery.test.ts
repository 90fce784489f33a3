import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/postgres';
import { projectRoot } from '../support/builtServer';
import { clientOf, ok, outcome } from '../support/client';
import { advanceDeal } from '../support/deals';
import { commandsIn, follow } from '../support/manual';
import { uploadPhoto } from '../support/photos';
import { randomName, sampleBid } from '../support/samples';
import { startReceiver } from '../support/webhookReceiver';
import { useCluster } from './useCluster';

const cluster = useCluster();
const patiently = { timeout: 90_000, interval: 250 };

async function listeningPartner(answer = undefined) {
  const receiver = await startReceiver(answer);
  onTestFinished(receiver.stop);
  const partner = await cluster.partner({ webhookUrl: receiver.url });
  const revisionsHeard = () =>
    new Set(
      receiver
        .verified(partner.webhookSecret)
        .map(({ data }) => `${data.bidId} ${data.revision}`),
    );
  return {
    receiver,
    partner,
    revisionsHeard,
    request: await partner.request(),
  };
}

test('a rolling restart under steady bidding loses nothing', async () => {
  const { request, revisionsHeard } = await listeningPartner();
  const dealers = await Promise.all(
    Array.from({ length: 6 }, () => cluster.dealer()),
  );
  const path = `/requests/${request.id}`;
  const answers = [];
  let restarting = true;
  async function keepBidding(dealer) {
    let sent = 0;
    while (restarting) {
      answers.push(
        await outcome(
          dealer.put(`${path}/bid`, sampleBid({ discount: ++sent })),
        ),
      );
    }
    return sent;
  }
  const moreBids = (from = answers.length) =>
    vi.waitUntil(() => answers.length > from + 50, patiently);

  const bidding = Promise.all(dealers.map(keepBidding));
  for (const server of cluster.servers) {
    await moreBids();
    expect(await server.stop()).toBe(0);
    await server.start();
  }
  await moreBids();
  restarting = false;
  const counts = await bidding;

  expect(new Set(answers)).toEqual(new Set(['200']));
  expect(
    await Promise.all(dealers.map(dealer => ok(dealer.get(path)))),
  ).toMatchObject(
    counts.map(sent => ({
      bidCount: dealers.length,
      myBid: { revision: sent, discount: sent },
    })),
  );
  await expect
    .poll(() => cluster.site.sql('select from webhooks limit 1'), patiently)
    .toEqual([]);
  expect(revisionsHeard().size).toBe(answers.length);
});

test('a receiver gets the webhooks that were sent while it was down', async () => {
  const { receiver, request, revisionsHeard } = await listeningPartner();
  const dealer = await cluster.dealer();
  receiver.stop();
  const { id } = await dealer.bid(request);
  await dealer.bid(request, { discount: 1 });
  await expect
    .poll(() => cluster.site.sql('select from webhooks where attempts > 0'))
    .toHaveLength(2);

  await receiver.start();
  await expect
    .poll(revisionsHeard, patiently)
    .toEqual(new Set([`${id} 1`, `${id} 2`]));
});

test('a webhook that a killed server was sending is sent again', async () => {
  const { receiver, request } = await listeningPartner(() => {});
  const dealer = await cluster.dealer();
  await dealer.bid(request);
  await expect.poll(() => receiver.calls).toHaveLength(1);
  await Promise.all(cluster.servers.map(server => server.stop('SIGKILL')));
  expect(await outcome(dealer.get('/requests'))).toBe('503 unavailable');

  receiver.answer = response => response.end();
  await Promise.all(cluster.servers.map(server => server.start()));
  await expect.poll(() => receiver.calls, patiently).toHaveLength(2);
  expect(receiver.calls[1].body).toBe(receiver.calls[0].body);
});

test('a backup made as the docs say restores the same deals and photos', async () => {
  const [dealer, rival, partner] = await Promise.all([
    cluster.dealer(),
    cluster.dealer(),
    cluster.partner(),
  ]);
  const { dealId } = await partner.award(dealer);
  const photo = await uploadPhoto(dealer);
  await advanceDeal(cluster.site, dealer, dealId, 'photos');
  await ok(dealer.put(`/deals/${dealId}/photos/${photo.id}`));

  const folder = await mkdtemp(join(tmpdir(), 'chulgo-restore-'));
  const databaseName = randomName('chulgo_restored');
  onTestFinished(() => rm(folder, { recursive: true }));
  onTestFinished(() => dropDatabase(databaseName));
  const fresh = {
    DATABASE_URL: await createDatabase(databaseName),
    MEDIA_DIR: join(folder, 'media'),
  };
  await mkdir(fresh.MEDIA_DIR);
  await symlink(join(projectRoot, 'server'), join(folder, 'server'));
  const [backup, restore] = commandsIn('operations.md', 'Backup and restore');
  await follow(backup, cluster.site.env, folder);
  await follow(restore, fresh, folder);

  const restored = await cluster.site.startServer(fresh);
  onTestFinished(() => restored.stop());
  const there = ({ token }) => clientOf(restored.url, token);
  for (const path of ['/deals', `/deals/${dealId}`, photo.path]) {
    expect(await ok(there(dealer).get(path))).toEqual(
      await ok(dealer.get(path)),
    );
  }
  expect(await outcome(there(rival).get(photo.path))).toBe('404 not_found');
  expect(
    await ok(
      there(dealer).patch(`/deals/${dealId}/stage`, {
        from: 'photos',
        to: 'delivered',
      }),
    ),
  ).toMatchObject({ stage: 'delivered', photoPaths: [photo.path] });
});
