import { Command } from 'commander';
import { SetupError } from './errors';
import { OPERATOR_COMMANDS } from './operator/commands';
import { importCommand } from './products/importCommand';

const program = new Command('ingredient-scanner').description(
  'The Ingredient Scanner server and its operator commands. Settings come from the environment.',
);

program
  .command('serve', { isDefault: true })
  .description('serve the API, and the web app if there is one')
  .action(async () => {
    // Loaded here, so that the other commands are spared the time and memory.
    const { closeOnSignal, startServer } = await import('./start');
    const server = await startServer(process.env);
    closeOnSignal(server);
    const { mode } = server.context.config;
    // Production's output is JSON lines, where Fastify has logged the address.
    if (mode !== 'production') console.log(`Ingredient Scanner is running in ${mode} mode at ${server.url}`);
  });

for (const command of OPERATOR_COMMANDS) program.addCommand(command);

program.addCommand(importCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
