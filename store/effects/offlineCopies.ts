import { pairwise, startWith, tap } from 'rxjs';
import * as z from 'zod';
import {
  bidWithRequestSchema,
  dealCountsSchema,
  dealSchema,
  dealSummarySchema,
  inboxSchema,
  metricsSchema,
  pageOf,
  requestDetailSchema,
  templateSchema,
} from '@chulgo/domain';
import { api } from '../../api/base';
import { failureOf } from '../../api/failure';
import { maxListLength } from '../disk/format';
import { firstThatFit } from '../disk/json';
import { selectApprovedDealerId } from '../session';
import type { RootState } from '../types';
import { whileSet, type Effect, type EffectContext } from './context';

const pagesOf = (page: z.ZodType) =>
  z.object({ pages: z.array(page).min(1), pageParams: z.array(z.string()) });

/** The queries that work offline, by endpoint name. A reviewer's are never stored. */
const schemas: Record<string, z.ZodType> = {
  request: requestDetailSchema,
  bids: pagesOf(pageOf(bidWithRequestSchema)),
  templates: pagesOf(pageOf(templateSchema)),
  deals: pagesOf(pageOf(dealSummarySchema)),
  dealCounts: dealCountsSchema,
  deal: dealSchema,
  metrics: metricsSchema,
  inbox: pagesOf(inboxSchema),
};

const anyList = pagesOf(z.unknown());
const anySearch = z.object({ q: z.string().min(1) });

type Queries = RootState['api']['queries'];
type Query = NonNullable<Queries[string]>;

function shortened(data: unknown): unknown {
  const list = anyList.safeParse(data).data;
  if (!list) {
    return data;
  }
  const pages = firstThatFit(list.pages, maxListLength);
  return { pages, pageParams: list.pageParams.slice(0, pages.length) };
}

function copiesFor(
  { cache, dispatch, getState }: EffectContext,
  dealerId: string,
) {
  async function restore(key: string, schema: z.ZodType) {
    const value = await cache.read(dealerId, key, schema);
    const query = getState().api.queries[key];
    if (
      value &&
      query &&
      !query.data &&
      selectApprovedDealerId(getState()) === dealerId
    ) {
      const entry = {
        endpointName: query.endpointName,
        arg: query.originalArgs,
        value,
      };
      // The base API's type knows none of the endpoints that are injected into it.
      dispatch(
        api.util.upsertQueryEntries([entry as never], {
          keepRequestState: true,
        }),
      );
    }
  }

  return (key: string, query: Query, before?: Query) => {
    const schema = schemas[query.endpointName ?? ''];
    if (!schema || anySearch.safeParse(query.originalArgs).success) {
      return;
    }
    if (failureOf(query.error).code === 'not_found') {
      void cache.write(dealerId, key, undefined);
    } else if (query.data && query.data !== before?.data) {
      void cache.write(dealerId, key, shortened(query.data));
    } else if (!before) {
      void restore(key, schema);
    }
  };
}

/** Stores each answer, and shows the stored one while a new query waits for the server. */
export const keepOfflineCopies: Effect = context =>
  context.watch(selectApprovedDealerId).pipe(
    whileSet(dealerId => {
      const onChange = copiesFor(context, dealerId);
      return context
        .watch(state => state.api.queries)
        .pipe(
          startWith<Queries>({}),
          pairwise(),
          tap(([before, queries]) => {
            for (const [key, query] of Object.entries(queries)) {
              if (query && query !== before[key]) {
                onChange(key, query, before[key]);
              }
            }
          }),
        );
    }),
  );
