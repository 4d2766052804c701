import { setTimeout as sleep } from 'node:timers/promises';
import { compareRows } from './check';
import { createNetwork, startPhone } from './phone';
import { createRandom } from '../support/random';
import { waitUntil } from './waitUntil';

const WRITES_PER_FAULT = 200;
const LATE_COPIES_PER_FAULT = 5;
const WRITES_PER_PROGRESS_LINE = 1000;
const DATABASE_OUTAGE_MS = 1500;

/** Each fault's `prepare` waits for its target to be ready, so that `inject` runs during writes. */
function listFaults({ servers, worker, proxy }) {
  function defineKill(name, targets) {
    return {
      name,
      prepare: () => Promise.all(targets.map(target => target.ready)),
      inject: () => Promise.all(targets.map(target => target.kill())),
    };
  }

  async function interruptDatabase() {
    proxy.resetConnections();
    await sleep(DATABASE_OUTAGE_MS);
    proxy.restoreTraffic();
  }

  return [
    ...servers.map(server => defineKill('serverKills', [server])),
    defineKill('workerKills', [worker]),
    defineKill('killsOfAllProcesses', [...servers, worker]),
    ...Array(4).fill({ name: 'connectionCuts', inject: proxy.cutConnections }),
    ...Array(2).fill({ name: 'databaseOutages', inject: interruptDatabase }),
  ];
}

/** Sends writes from one phone per account, and records in `ledger` what the servers acknowledge. */
async function startPhones(accounts, network, ledger) {
  const phonesByAccount = new Map();
  const counts = { sent: 0, acknowledged: 0, refused: 0 };
  const unexpectedRefusals = [];

  function sendWrite(write) {
    counts.sent++;
    return phonesByAccount.get(write.sender).enqueueWrite(write);
  }

  function handleResult(write, refusal, response) {
    if (refusal === null || refusal.code === write.replayRefusalCode) {
      counts.acknowledged++;
      write.recordEffects(ledger, response);
      if (write.buildFollowUp) void sendWrite(write.buildFollowUp(response));
      return;
    }
    counts.refused++;
    if (refusal.code !== write.expectedRefusalCode) {
      unexpectedRefusals.push(`${write.route.method} ${write.route.path} code=${refusal.code}`);
    }
  }

  for (const account of accounts) {
    phonesByAccount.set(account, await startPhone(account, network, handleResult));
  }
  return {
    counts,
    unexpectedRefusals,
    sendWrite,
    countPendingWrites: () => counts.sent - counts.acknowledged - counts.refused,
    flushQueues: () => phonesByAccount.forEach(phone => phone.flush()),
    stopQueues: () => phonesByAccount.forEach(phone => phone.stop()),
  };
}

/** Sends `writes` in batches, injects one fault during each batch, and returns the checks. */
export async function runWorkload({ cluster, world, writes, ledger, seed }) {
  const random = createRandom(`${seed}:faults`);
  const network = createNetwork(cluster.servers, createRandom(`${seed}:network`));
  const phones = await startPhones([...world.athletes, ...world.moderators], network, ledger);
  const faults = listFaults(cluster);
  const faultCounts = {};

  async function waitForBacklog(maxPendingCount) {
    await Promise.any(cluster.servers.map(server => server.ready));
    // The app does the same when its connection returns.
    phones.flushQueues();
    await waitUntil('the queues drain', () => phones.countPendingWrites() <= maxPendingCount);
  }

  try {
    for (let offset = 0; offset < writes.length; offset += WRITES_PER_FAULT) {
      if (offset % WRITES_PER_PROGRESS_LINE === 0)
        console.log(`Queued ${offset} of ${writes.length}`);
      const fault = random.drawItem(faults);
      await fault.prepare?.();
      await network.deliverLateCopies(LATE_COPIES_PER_FAULT);
      await Promise.all(writes.slice(offset, offset + WRITES_PER_FAULT).map(phones.sendWrite));
      await waitForBacklog(random.drawInteger(WRITES_PER_FAULT / 4, WRITES_PER_FAULT / 2));
      await fault.inject();
      faultCounts[fault.name] = (faultCounts[fault.name] ?? 0) + 1;
    }
    await waitForBacklog(0);
    await network.deliverLateCopies();
  } finally {
    phones.stopQueues();
  }

  console.log('Writes:', phones.counts);
  console.log('Faults:', { ...faultCounts, ...network.counts });
  console.log('Replies by status:', network.countsByStatus);
  const wrongStatuses = Object.keys(network.countsByStatus).filter(status =>
    ['401', '500'].includes(status),
  );
  return [
    compareRows('no unexpected refusal', [], phones.unexpectedRefusals),
    compareRows('no fault answered with 401 or 500', [], wrongStatuses),
  ];
}
