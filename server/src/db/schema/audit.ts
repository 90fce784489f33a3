import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stamp } from './columns';
import { allow, isCaller } from './policies';

/** Who did what, and when. It holds ids alone, and a trigger refuses every change but an insert. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** `null` for the admin command. */
    actorId: uuid(),
    action: text({
      enum: [
        'approve',
        'reject',
        'suspend',
        'reinstate',
        'cancelDeal',
        'readIdCard',
        'readContact',
        'addReviewer',
        'removeReviewer',
        'correctEmail',
        'addPartner',
        'rotateKey',
        'revokeKey',
        'setWebhook',
      ],
    }).notNull(),
    /** The account, deal or partner that was acted on. */
    subjectId: uuid().notNull(),
    createdAt: stamp(),
  },
  table => [
    index().on(table.createdAt),
    allow('dealer', 'insert', isCaller(table.actorId)),
    allow('reviewer', 'insert', isCaller(table.actorId)),
  ],
);
