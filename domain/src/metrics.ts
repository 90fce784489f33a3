import * as z from 'zod';
import { periods } from './periods';
import { productTypes } from './request';
import { instantSchema } from './wire';

export const metricsQuerySchema = z.object({ period: z.enum(periods) });
export type MetricsQuery = z.infer<typeof metricsQuerySchema>;

const figuresSchema = z.object({
  requestsSeen: z.int(),
  matchingRequests: z.int(),
  bids: z.int(),
  selected: z.int(),
  delivered: z.int(),
  responseRate: z.number().nullable(),
  conversionRate: z.number().nullable(),
  avgResponseMin: z.number().nullable(),
  expectedRevenue: z.int(),
});

export const responseSpeeds = [
  'under10min',
  'under1hour',
  'under6hours',
  'later',
] as const;

/** The minutes at which each speed gives way to the next. */
export const responseSpeedLimits = [10, 60, 360];

/** Rates are not capped, and only a zero divisor has none. */
export function rateOf(count: number, outOf: number): number | null {
  return outOf === 0 ? null : count / outOf;
}

function conversionBy<Key extends z.ZodType>(key: Key) {
  return z.array(
    z.object({
      key,
      bids: z.int(),
      selected: z.int(),
      conversionRate: z.number().nullable(),
    }),
  );
}

export const metricsSchema = figuresSchema.extend({
  period: z.enum(periods),
  expectedRevenueAllTime: z.int(),
  /** The same stretch of the period before. */
  previous: figuresSchema,
  trendStep: z.enum(['hour', 'day', 'week']),
  trend: z.array(
    z.object({ start: instantSchema, bids: z.int(), selected: z.int() }),
  ),
  byProduct: conversionBy(z.enum(productTypes)),
  byBrand: conversionBy(z.string()),
  bySpeed: conversionBy(z.enum(responseSpeeds)),
});
export type Metrics = z.infer<typeof metricsSchema>;
