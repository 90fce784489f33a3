import { Controller, Get, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Streams } from './streams.service';

@Controller('requests/stream')
export class StreamController {
  constructor(private readonly streams: Streams) {}

  @Get()
  @Allow('approved')
  @ApiOkResponse({
    description:
      'Server-sent events: newRequest, requestChanged, selection, review, dealCancelled',
    content: { 'text/event-stream': { schema: { type: 'string' } } },
  })
  open(@Calling() caller: Caller, @Res() reply: FastifyReply) {
    return this.streams.open(caller, reply);
  }
}
