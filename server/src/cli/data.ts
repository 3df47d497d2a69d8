import { Command } from 'commander';
import { authorityCommand } from './authority-command';
import { importCommand } from './import-command';
import { readCommand } from './read-command';

const program = new Command('npm run data --')
  .description("Publishes and reads the authority's data.")
  .addCommand(importCommand)
  .addCommand(authorityCommand)
  .addCommand(readCommand);

await program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  // Exiting at once would cut off a long list of problems that goes to a pipe.
  process.exitCode = 1;
});
