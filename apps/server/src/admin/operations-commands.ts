import { randomBytes } from 'node:crypto';
import type { Command } from 'commander';
import type { Dependencies } from '../dependencies';
import { auditStorage } from '../features/files/audit-storage';
import { retireServerKey } from '../features/trust/retire-server-key';
import { generateSealPrivateKey, loadSealKey } from '../features/trust/seal-key';
import { loadTrustDocument } from '../features/trust/trust-document';
import type { RunWithDependencies } from './run-with-dependencies';

function printNewKey(): void {
  const privateKey = generateSealPrivateKey();
  console.log(`# key id ${loadSealKey(privateKey).id}\nSEAL_PRIVATE_KEY=${privateKey}`);
}

async function printKeys(dependencies: Dependencies): Promise<void> {
  const { server_keys } = await loadTrustDocument(dependencies);
  for (const { id, retired_at } of server_keys) {
    const activeState = id === dependencies.sealKey.id ? 'active, in SEAL_PRIVATE_KEY' : 'active';
    console.log(`${id}  ${retired_at ? `retired at ${retired_at}` : activeState}`);
  }
}

async function retireKey(dependencies: Dependencies, keyId: string): Promise<void> {
  const retiredAt = await retireServerKey(dependencies, keyId.trim().toLowerCase());
  console.log(`Retired at ${retiredAt.toISOString()}. Its packs still verify. Destroy the private key.`);
}

async function printAudit(dependencies: Dependencies): Promise<void> {
  const lineEnd = process.stderr.isTTY ? '\r' : '\n';
  const { checkedCount, damagedCount } = await auditStorage(dependencies, {
    onProgress: (progress) =>
      process.stderr.write(`Checked ${progress.checkedCount} of ${progress.totalCount}${lineEnd}`),
    onDamage: (key, problem) => console.log(`${key}: ${problem}`),
  });
  console.log(`Files checked: ${checkedCount}. Damaged: ${damagedCount}.`);
  if (damagedCount > 0) process.exitCode = 1;
}

export function registerOperationsCommands(program: Command, runWithDependencies: RunWithDependencies): void {
  program.command('generate-key').description('print a new SEAL_PRIVATE_KEY').action(printNewKey);
  program
    .command('generate-secret')
    .description('print a new TOKEN_SECRET')
    .action(() => console.log(`TOKEN_SECRET=${randomBytes(32).toString('base64url')}`));
  program
    .command('list-keys')
    .description('list the server keys of the trust document')
    .action(() => runWithDependencies(printKeys));
  program
    .command('retire-key <key-id>')
    .description('retire a server key that no process uses any more')
    .action((keyId: string) => runWithDependencies((dependencies) => retireKey(dependencies, keyId)));
  program
    .command('audit-storage')
    .description('hash every stored original again and list the damage')
    .action(() => runWithDependencies(printAudit));
}
