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
export async function injectFaults(
  { site, history, chance, goesOn },
  lane,
  operationsPerRound,
) {
  const kinds = Object.keys(lane);
  const outage = () => sleep(chance.between(200, 4_000));
  for (let turn = 0; ; turn++) {
    // Paced by work done, so that a slow machine meets the same mix as a fast one.
    const rounds = (turn + chance.below(100) / 100) / kinds.length;
    while (goesOn() && history.operations < rounds * operationsPerRound) {
      await sleep(20);
    }
    if (!goesOn()) {
      return;
    }
    const kind = kinds[turn % kinds.length];
    history.faults.push({ kind, at: Date.now() });
    await lane[kind]({ site, node: chance.oneOf(site.nodes), outage });
  }
}
