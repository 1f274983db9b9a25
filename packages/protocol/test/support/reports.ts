import { createSimulatedPack } from '../../dev';
import { parsePack, verifyPack } from '../../src';

export function encodeJson(value) {
  return Buffer.from(JSON.stringify(value));
}

export function createPhoto(overrides = {}) {
  return { content: Buffer.from('photo'), ...overrides };
}

/** Seals a simulated pack, lets `change` edit it as a later holder could, and verifies it from its JSON. */
export async function verifySimulatedPack(options = {}, change = (_sealed) => {}) {
  const sealed = structuredClone(await createSimulatedPack(options));
  await change(sealed);
  const pack = parsePack(encodeJson(sealed.pack));
  const report = await verifyPack({ pack, trustDocument: sealed.trustDocument, files: sealed.fileDigests });
  return { pack, report };
}

export function getLayer(report, name) {
  return report.layers.find(({ layer }) => layer === name);
}

export function getFailedIds(checks) {
  return checks.filter(({ status }) => status === 'fail').map(({ id }) => id);
}

/** The ids of the failed checks, by layer. */
export function getFailures(report) {
  const failedLayers = report.layers.filter(({ status }) => status === 'fail');
  return Object.fromEntries(failedLayers.map(({ layer, checks }) => [layer, getFailedIds(checks)]));
}
