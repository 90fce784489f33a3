import { Controller, Get, Query } from '@nestjs/common';
import {
  dealerFileSchema,
  dealerListQuerySchema,
  dealerSchema,
  historyEntrySchema,
  pageOf,
  pageQuerySchema,
  type DealerListQuery,
  type PageQuery,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { DeskService } from './desk.service';

@Controller('review')
export class DeskController {
  constructor(private readonly desk: DeskService) {}

  @Get('applications')
  @Allow('reviewer')
  @Answers(200, pageOf(dealerSchema))
  applications(
    @Calling() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.desk.applications(caller, query);
  }

  @Get('dealers')
  @Allow('reviewer')
  @Answers(200, pageOf(dealerSchema))
  dealers(
    @Calling() caller: Caller,
    @Query({ schema: dealerListQuerySchema }) query: DealerListQuery,
  ) {
    return this.desk.dealers(caller, query);
  }

  @Get('dealers/:id')
  @Allow('reviewer')
  @Answers(200, dealerFileSchema)
  file(@Calling() caller: Caller, @Id() id: string) {
    return this.desk.file(caller, id);
  }

  @Get('dealers/:id/history')
  @Allow('reviewer')
  @Answers(200, pageOf(historyEntrySchema))
  history(
    @Calling() caller: Caller,
    @Id() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.desk.history(caller, id, query);
  }
}
