import type { Command } from 'commander';
import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { emailSchema, limits, requiredText } from '@chulgo/domain';
import {
  addReviewer,
  correctEmail,
  removeReviewer,
} from '../accounts/administration';
import { accounts } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { action, print } from './action';

function selectReviewers(tx: Transaction) {
  const { id, email, name, createdAt } = accounts;
  return tx
    .select({ id, email, name, createdAt })
    .from(accounts)
    .where(and(eq(accounts.role, 'reviewer'), isNull(accounts.deletedAt)))
    .orderBy(createdAt);
}

export function addAccountCommands(program: Command): void {
  program
    .command('add-reviewer')
    .description('add a reviewer, who sets a password by resetting it')
    .requiredOption('--email <address>')
    .requiredOption('--name <name>', `at most ${limits.name} characters`)
    .action(
      action(
        z.object({ email: emailSchema, name: requiredText(limits.name) }),
        (db, reviewer) => db.system(tx => addReviewer(tx, reviewer)),
      ),
    );

  program
    .command('list-reviewers')
    .description('print each reviewer')
    .action(
      action(z.object(), async db =>
        (await db.system(selectReviewers)).forEach(print),
      ),
    );

  program
    .command('remove-reviewer')
    .description("end a reviewer's access at once")
    .requiredOption('--email <address>')
    .action(
      action(z.object({ email: emailSchema }), (db, { email }) =>
        db.system(tx => removeReviewer(tx, email)),
      ),
    );

  program
    .command('correct-email')
    .description('give a locked-out dealer an address that you have verified')
    .requiredOption('--from <address>')
    .requiredOption('--to <address>')
    .action(
      action(
        z.object({ from: emailSchema, to: emailSchema }),
        (db, { from, to }) => db.system(tx => correctEmail(tx, from, to)),
      ),
    );
}
