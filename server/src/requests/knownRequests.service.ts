import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { quoteRequestSchema, type QuoteRequest } from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { requests } from '../db/schema';
import { columnsIn } from '../db/select';
import { Refusal } from '../http/refusal';

const maxJsonBytes = 16 * 1024 * 1024;

const factsSchema = quoteRequestSchema.omit({ status: true, bidCount: true });

const selectFacts = prepared(db =>
  db
    .select(columnsIn(requests, factsSchema))
    .from(requests)
    .where(sql`${requests.id} = any(${sql.placeholder('ids')})`),
);

interface KnownRequest {
  facts: Omit<QuoteRequest, 'status' | 'bidCount'>;
  /** The facts as the members of a JSON object, without its braces. */
  json: Uint8Array;
}

/**
 * Remembers what never changes once a request is posted. It vouches for no
 * caller: a query in the same call must show that they may see the request.
 */
@Injectable()
export class KnownRequests {
  private readonly cache = new LRUCache<string, KnownRequest>({
    maxSize: maxJsonBytes,
    sizeCalculation: ({ json }) => json.length,
  });

  constructor(private readonly db: Database) {}

  /** Gives a look-up for these ids. */
  async load(
    caller: Caller,
    wanted: string[],
  ): Promise<(id: string) => KnownRequest> {
    const known = new Map(wanted.map(id => [id, this.cache.get(id)]));
    const ids = wanted.filter(id => !known.get(id));
    if (ids.length > 0) {
      const [rows] = await this.db.batch(caller, tx => [
        selectFacts(tx, { ids }),
      ]);
      for (const facts of rows) {
        const request = {
          facts,
          json: new TextEncoder().encode(JSON.stringify(facts).slice(1, -1)),
        };
        known.set(facts.id, request);
        this.cache.set(facts.id, request);
      }
    }
    return id => {
      const request = known.get(id);
      if (!request) {
        throw new Refusal('not_found');
      }
      return request;
    };
  }
}
