import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import {
  bidInputSchema,
  bidListQuerySchema,
  bidSchema,
  bidWithRequestSchema,
  pageOf,
  previousBidSchema,
  type BidInput,
  type BidListQuery,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { BiddingService } from './bidding.service';
import { MyBidsService } from './myBids.service';

@Controller()
export class BidsController {
  constructor(
    private readonly bidding: BiddingService,
    private readonly myBids: MyBidsService,
  ) {}

  @Put('requests/:id/bid')
  @Allow('approved')
  @Answers(200, bidSchema)
  place(
    @Calling() caller: Caller,
    @Id() requestId: string,
    @Body({ schema: bidInputSchema }) input: BidInput,
  ) {
    return this.bidding.place(caller, requestId, input);
  }

  @Delete('requests/:id/bid')
  @Allow('approved')
  @Answers(204)
  withdraw(@Calling() caller: Caller, @Id() requestId: string) {
    return this.bidding.withdraw(caller, requestId);
  }

  @Get('requests/:id/previous-bid')
  @Allow('approved')
  @Answers(200, previousBidSchema)
  previous(@Calling() caller: Caller, @Id() requestId: string) {
    return this.myBids.previous(caller, requestId);
  }

  @Get('bids')
  @Allow('approved')
  @Answers(200, pageOf(bidWithRequestSchema))
  list(
    @Calling() caller: Caller,
    @Query({ schema: bidListQuerySchema }) query: BidListQuery,
  ) {
    return this.myBids.list(caller, query);
  }
}
