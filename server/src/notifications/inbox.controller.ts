import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  inboxSchema,
  pageQuerySchema,
  readInputSchema,
  type PageQuery,
  type ReadInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling, unsuspendedDealers } from '../http/access';
import { Answers } from '../http/contract';
import { InboxService } from './inbox.service';

@Controller('notifications')
export class InboxController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @Allow(...unsuspendedDealers)
  @Answers(200, inboxSchema)
  list(
    @Calling() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.inbox.list(caller, query);
  }

  @Post('read')
  @Allow(...unsuspendedDealers)
  @Answers(204)
  markRead(
    @Calling() caller: Caller,
    @Body({ schema: readInputSchema }) input: ReadInput,
  ) {
    return this.inbox.markRead(caller, input);
  }
}
