import { program } from 'commander';
import { addAccountCommands } from './admin/accountCommands';
import { addAuditCommand } from './admin/auditCommand';
import { addPartnerCommands } from './admin/partnerCommands';
import { migrate } from './db/migrate';
import { exitWith } from './operatorError';
import { readDatabaseUrl } from './settings';

program
  .command('migrate')
  .description('bring the database up to date')
  .action(() => migrate(readDatabaseUrl(process.env)));

addAccountCommands(program);
addPartnerCommands(program);
addAuditCommand(program);

await program.parseAsync().catch(exitWith);
