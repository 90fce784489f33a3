import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import {
  pageOf,
  pageQuerySchema,
  partnerBidSchema,
  partnerRequestSchema,
  requestInputSchema,
  selectionInputSchema,
  selectionSchema,
  type PageQuery,
  type RequestInput,
  type SelectionInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { PartnerRequestsService } from './partnerRequests.service';
import { SelectionService } from './selection.service';

@Controller('partner/requests')
export class PartnerController {
  constructor(
    private readonly requests: PartnerRequestsService,
    private readonly selection: SelectionService,
  ) {}

  @Post()
  @Allow('partner')
  @Answers(201, partnerRequestSchema, { 200: partnerRequestSchema })
  async post(
    @Calling() caller: Caller,
    @Body({ schema: requestInputSchema }) input: RequestInput,
    @Res({ passthrough: true }) reply: FastifyReply,
  ) {
    const { request, repeated } = await this.requests.post(caller, input);
    reply.status(repeated ? 200 : 201);
    return request;
  }

  @Get(':id')
  @Allow('partner')
  @Answers(200, partnerRequestSchema)
  read(@Calling() caller: Caller, @Id() id: string) {
    return this.requests.read(caller, id);
  }

  @Delete(':id')
  @Allow('partner')
  @Answers(204)
  withdraw(@Calling() caller: Caller, @Id() id: string) {
    return this.requests.withdraw(caller, id);
  }

  @Get(':id/bids')
  @Allow('partner')
  @Answers(200, pageOf(partnerBidSchema))
  bids(
    @Calling() caller: Caller,
    @Id() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.requests.bids(caller, id, query);
  }

  @Post(':id/selection')
  @Allow('partner')
  @Answers(201, selectionSchema, { 200: selectionSchema })
  async select(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: selectionInputSchema }) input: SelectionInput,
    @Res({ passthrough: true }) reply: FastifyReply,
  ) {
    const { dealId, repeated } = await this.selection.select(caller, id, input);
    reply.status(repeated ? 200 : 201);
    return { dealId };
  }
}
