import type { Command } from 'commander';
import { and, eq, isNotNull, not } from 'drizzle-orm';
import * as z from 'zod';
import { idSchema, limits, requiredText } from '@chulgo/domain';
import { audit } from '../audit/audit';
import { hashToken, newToken } from '../auth/tokens';
import type { Database } from '../db/database';
import { partners, webhooks } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { OperatorError } from '../operatorError';
import { addPartner, newWebhookSecret } from '../partner/addPartner';
import { hasFailed, replayWebhooks } from '../webhooks/outbox';
import { action, print } from './action';

const idOption = [
  '--id <id>',
  'the partner, as list-partners shows it',
] as const;
const webhookOption = ['--webhook <url>', 'an http or https URL'] as const;

const byId = z.object({ id: idSchema });
const webhookSchema = z.url({ protocol: /^https?$/ });

function selectPartners(tx: Transaction) {
  const { id, name, webhookUrl, createdAt } = partners;
  const isTheirs = eq(webhooks.partnerId, id);
  return tx
    .select({
      id,
      name,
      active: isNotNull(partners.keyHash),
      webhookUrl,
      webhooksQueued: tx.$count(webhooks, and(isTheirs, not(hasFailed))),
      webhooksFailed: tx.$count(webhooks, and(isTheirs, hasFailed)),
      createdAt,
    })
    .from(partners)
    .orderBy(createdAt);
}

async function assertExists(tx: Transaction, id?: string): Promise<void> {
  if (id && !(await tx.$count(partners, eq(partners.id, id)))) {
    throw new OperatorError(`No partner has the id ${id}`);
  }
}

function change(
  db: Database,
  id: string,
  audited: 'rotateKey' | 'revokeKey' | 'setWebhook',
  columns: Partial<typeof partners.$inferInsert>,
) {
  return db.system(async tx => {
    await assertExists(tx, id);
    await tx.update(partners).set(columns).where(eq(partners.id, id));
    await audit(tx, audited, id);
  });
}

export function addPartnerCommands(program: Command): void {
  program
    .command('add-partner')
    .description('add a partner, and print its key and webhook secret once')
    .requiredOption('--name <name>', `at most ${limits.label} characters`)
    .option(...webhookOption)
    .action(
      action(
        z.object({
          name: requiredText(limits.label),
          webhook: webhookSchema.optional(),
        }),
        async (db, { name, webhook }) => {
          const { key, webhookSecret } = await db.system(tx =>
            addPartner(tx, name, webhook),
          );
          print({ key, webhookSecret });
        },
      ),
    );

  program
    .command('list-partners')
    .description('print each partner, and whether its key is active')
    .action(
      action(z.object(), async db =>
        (await db.system(selectPartners)).forEach(print),
      ),
    );

  program
    .command('rotate-key')
    .description("replace a partner's key, and print the new one once")
    .requiredOption(...idOption)
    .action(
      action(byId, async (db, { id }) => {
        const key = newToken('partner');
        await change(db, id, 'rotateKey', { keyHash: hashToken(key) });
        print({ key });
      }),
    );

  program
    .command('revoke-key')
    .description("stop a partner's calls and webhooks, until rotate-key")
    .requiredOption(...idOption)
    .action(
      action(byId, (db, { id }) =>
        change(db, id, 'revokeKey', { keyHash: null }),
      ),
    );

  program
    .command('set-webhook')
    .description("set a partner's endpoint, and print a new secret once")
    .requiredOption(...idOption)
    .requiredOption(...webhookOption)
    .action(
      action(
        byId.extend({ webhook: webhookSchema }),
        async (db, { id, webhook }) => {
          const webhookSecret = newWebhookSecret();
          await change(db, id, 'setWebhook', {
            webhookUrl: webhook,
            webhookSecret,
          });
          print({ webhookSecret });
        },
      ),
    );

  program
    .command('replay-webhooks')
    .description('send failed webhooks again now, for one partner or all')
    .option(...idOption)
    .action(
      action(byId.partial(), async (db, { id }) => {
        await db.system(tx => assertExists(tx, id));
        print({ replayed: await db.system(tx => replayWebhooks(tx, id)) });
      }),
    );
}
