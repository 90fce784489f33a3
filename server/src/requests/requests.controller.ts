import { Controller, Get, Header, Query } from '@nestjs/common';
import {
  feedQuerySchema,
  feedRowSchema,
  pageOf,
  requestDetailSchema,
  type FeedQuery,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { FeedService } from './feed.service';
import { RequestsService } from './requests.service';

@Controller('requests')
export class RequestsController {
  constructor(
    private readonly feed: FeedService,
    private readonly requests: RequestsService,
  ) {}

  @Get()
  @Allow('approved')
  @Answers(200, pageOf(feedRowSchema))
  @Header('content-type', 'application/json; charset=utf-8')
  list(
    @Calling() caller: Caller,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ) {
    return this.feed.page(caller, query);
  }

  @Get(':id')
  @Allow('approved')
  @Answers(200, requestDetailSchema)
  read(@Calling() caller: Caller, @Id() id: string) {
    return this.requests.read(caller, id);
  }
}
