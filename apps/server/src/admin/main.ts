import { Command } from 'commander';
import { createDependencies } from '../create-dependencies';
import { ApiError } from '../http/api-error';
import { createProductionOptions } from '../production-options';
import { exitOnStartupError } from '../startup-error';
import { registerBillingCommands } from './billing-commands';
import { registerOperationsCommands } from './operations-commands';
import type { RunWithDependencies } from './run-with-dependencies';

const runWithDependencies: RunWithDependencies = async (action) => {
  const dependencies = await createDependencies(await createProductionOptions());
  try {
    await action(dependencies);
  } finally {
    await dependencies.database.destroy();
  }
};

const program = new Command('npm run admin --').showHelpAfterError();
registerOperationsCommands(program, runWithDependencies);
registerBillingCommands(program, runWithDependencies);

await program
  .parseAsync()
  .catch((error: unknown) => exitOnStartupError(error instanceof ApiError ? error.message : error));
