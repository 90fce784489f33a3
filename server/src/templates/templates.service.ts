import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import {
  limits,
  templateResidualAfter,
  templateSchema,
  type BidTemplate,
  type Page,
  type PageQuery,
  type TemplateInput,
  type TemplatePatch,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { keyset, positionOf, toPage } from '../db/paging';
import { callerId, templates } from '../db/schema';
import { columnsIn } from '../db/select';
import { found, Refusal } from '../http/refusal';

const columns = columnsIn(templates, templateSchema);
const latestFirst = keyset(templates.updatedAt, templates.id, 'desc');
const isMine = eq(templates.dealerId, callerId);
const mineWithId = (id: string) => and(isMine, eq(templates.id, id));

@Injectable()
export class TemplatesService {
  constructor(private readonly db: Database) {}

  async list(
    caller: Caller,
    { cursor, limit }: PageQuery,
  ): Promise<Page<BidTemplate>> {
    const [rows] = await this.db.batch(caller, tx => [
      tx
        .select(columns)
        .from(templates)
        .where(and(isMine, latestFirst.after(positionOf(cursor))))
        .orderBy(...latestFirst.order)
        .limit(limit + 1),
    ]);
    return toPage(rows, limit, template => template.updatedAt);
  }

  create(
    caller: Caller,
    { id = crypto.randomUUID(), ...input }: TemplateInput,
  ): Promise<BidTemplate> {
    return this.db.as(caller, async tx => {
      const [, [repeated], count] = await Promise.all([
        takeTurn(tx, 'templates'),
        tx.select(columns).from(templates).where(mineWithId(id)),
        tx.$count(templates, isMine),
      ]);
      if (repeated) {
        return repeated;
      }
      if (count >= limits.templates) {
        throw new Refusal('conflict', {
          message: `A dealer keeps at most ${limits.templates} templates`,
        });
      }
      return found(
        await tx
          .insert(templates)
          .values({
            ...input,
            ...templateResidualAfter({}, input),
            id,
            dealerId: callerId,
          })
          .onConflictDoNothing()
          .returning(columns),
      );
    });
  }

  change(
    caller: Caller,
    id: string,
    patch: TemplatePatch,
  ): Promise<BidTemplate> {
    return this.db.as(caller, async tx => {
      const saved = found(
        await tx
          .select(columns)
          .from(templates)
          .where(mineWithId(id))
          .for('update'),
      );
      return found(
        await tx
          .update(templates)
          .set({
            ...patch,
            ...templateResidualAfter(saved, patch),
            updatedAt: now,
          })
          .where(mineWithId(id))
          .returning(columns),
      );
    });
  }

  async remove(caller: Caller, id: string): Promise<void> {
    const [removed] = await this.db.batch(caller, tx => [
      tx
        .delete(templates)
        .where(mineWithId(id))
        .returning({ id: templates.id }),
    ]);
    found(removed);
  }
}
