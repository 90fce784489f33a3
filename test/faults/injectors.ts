import { setTimeout as sleep } from 'node:timers/promises';
import { vi } from 'vitest';

export function assertRunning({ server }) {
  if (server.process.exitCode !== null || server.process.signalCode) {
    throw new Error(
      `A server ended by itself:\n${server.logs.slice(-30).join('\n')}`,
    );
  }
}

async function disturb(proxy, how, outage) {
  proxy[how]();
  await outage();
  proxy.restore();
}

/** The faults of one lane follow each other, and the lanes overlap. */
export const lanes = {
  machines: {
    async 'server killed'({ node, outage }) {
      assertRunning(node);
      await node.server.stop('SIGKILL');
      await outage();
      // As a supervisor would: a server that can't reach the database refuses to start.
      await vi.waitFor(node.server.start, { timeout: 180_000 });
    },
    async 'database crashed'({ site, outage }) {
      await site.cluster.crash();
      await outage();
      await site.cluster.start();
    },
  },
  network: {
    'client connections cut': ({ node }) => node.toClients.cut(),
    'database connections cut': ({ node }) => node.toDatabase.cut(),
    'database connections stalled': ({ node, outage }) =>
      disturb(node.toDatabase, 'stall', outage),
    'database connections cut silently': ({ node }) =>
      node.toDatabase.silence(),
    'LISTEN cut silently': ({ node }) =>
      node.toDatabase.silence('chulgo events'),
  },
  neighbours: {
    'mail server gone': ({ site, outage }) =>
      disturb(site.toMail, 'refuse', outage),
    async 'webhook receiver gone'({ site, outage }) {
      site.receiver.stop();
      await outage();
      await site.receiver.start();
    },
    'mail server stalled': ({ site, outage }) =>
      disturb(site.toMail, 'stall', outage),
  },
};

/** Goes round a lane's faults while `goesOn()`, and notes each in the history. */
export async function injectFaults({ site, history, chance, goesOn }, lane) {
  const kinds = Object.keys(lane);
  const outage = () => sleep(chance.between(200, 4_000));
  // A round takes about as long in every lane.
  const calm = () => sleep(chance.between(10_000, 30_000) / kinds.length);
  await calm();
  for (let turn = 0; goesOn(); turn++) {
    const kind = kinds[turn % kinds.length];
    history.faults.push({ kind, at: Date.now() });
    await lane[kind]({ site, node: chance.oneOf(site.nodes), outage });
    if (goesOn()) {
      await calm();
    }
  }
}
