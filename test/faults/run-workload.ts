import { createRandom } from './create-random';
import { FAULTS } from './faults';
import { createPhone } from './phone';
import { waitUntil } from './wait-until';

/** Faults need traffic, so the phones continue past `packCount` until the last fault, up to this multiple. */
const MAX_PACK_COUNT_FACTOR = 20;

/** Runs the phones while it injects the faults, and returns what the server has acknowledged. */
export async function runWorkload(cluster, { seed, packCount, faultCount, phoneCount }) {
  const history = { accounts: [], packCount: 0, retryCount: 0, faultNames: [] };

  async function runPhone() {
    let phone;
    while (history.packCount < packCount || history.faultNames.length < faultCount) {
      if (history.packCount >= MAX_PACK_COUNT_FACTOR * packCount) {
        throw new Error(
          `only ${history.faultNames.length} faults fit in ${history.packCount} packs; raise --packs`,
        );
      }
      if (!phone || phone.account.isDeleted) phone = await createPhone(cluster, history);
      await phone.runPackScenario(createRandom(seed, `pack ${history.packCount++}`));
    }
  }

  async function injectFaults() {
    const faults = Object.entries(FAULTS);
    const restarts = [];
    for (let index = 0; index < faultCount; index++) {
      await waitUntil(() => history.packCount > (index * packCount) / faultCount, 'the next pack');
      const [name, injectFault] = faults[index % faults.length];
      const random = createRandom(seed, `fault ${index}`);
      await waitUntil(() => injectFault(cluster, random, restarts), name);
      history.faultNames.push(name);
      if (index % 25 === 24) console.log(`${history.packCount} packs, ${index + 1} faults`);
    }
    await Promise.all(restarts);
  }

  await Promise.all([injectFaults(), ...Array.from({ length: phoneCount }, runPhone)]);
  return history;
}
