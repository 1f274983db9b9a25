import { get, set } from 'idb-keyval';
import { FakePhone } from '../fakes/fake-phone';
import { createPhoneState, type PhoneState } from '../fakes/phone-state';
import type { Sensor } from '../fakes/sensor';
import { openWasmSqlite } from '../fakes/wasm-sqlite';

const STATE_CHANGING_CALL =
  /^(files\.(write|sync|create|delete|download)|keyStore\.(generate|delete)|secureStorage\.(set|delete)|permissions\.request)/;

/** A fake phone that is saved to IndexedDB before each write resolves, so a reload is an app restart. */
export async function openPersistentPhone(sensor: Sensor): Promise<FakePhone> {
  const state = { ...createPhoneState(), ...(await get<PhoneState>('state')) };
  const sqlite = await openWasmSqlite(await get<Uint8Array>('database'));
  const phone = new FakePhone(state, sqlite, sensor);

  phone.intercept = async ({ name, args }, proceed) => {
    const result = await proceed();
    const isDatabaseWrite = name.startsWith('database.') && !/^\s*SELECT/i.test(String(args[0]));
    if (isDatabaseWrite && !sqlite.isInTransaction()) await set('database', sqlite.exportFile());
    if (STATE_CHANGING_CALL.test(name)) await set('state', state);
    return result;
  };
  return phone;
}
