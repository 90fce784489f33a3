import { Controller, Get, Query } from '@nestjs/common';
import {
  metricsQuerySchema,
  metricsSchema,
  type MetricsQuery,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers } from '../http/contract';
import { MetricsService } from './metrics.service';

@Controller('metrics')
export class MetricsController {
  constructor(private readonly metrics: MetricsService) {}

  @Get()
  @Allow('approved')
  @Answers(200, metricsSchema)
  read(
    @Calling() caller: Caller,
    @Query({ schema: metricsQuerySchema }) { period }: MetricsQuery,
  ) {
    return this.metrics.read(caller, period);
  }
}
