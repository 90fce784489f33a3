import { program } from 'commander';
import { migrate } from './db/migrate';
import { exitWith } from './operatorError';
import { readDatabaseUrl } from './settings';

program
  .command('migrate')
  .description('bring the database up to date')
  .action(() => migrate(readDatabaseUrl(process.env)));

await program.parseAsync().catch(exitWith);
