import { Body, Controller, Post } from '@nestjs/common';
import { reasonInputSchema, type ReasonInput } from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { CancellationService } from './cancellation.service';

@Controller('partner/requests')
export class CancellationController {
  constructor(private readonly cancellation: CancellationService) {}

  @Post(':id/cancellation')
  @Allow('partner')
  @Answers(204)
  backOut(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: reasonInputSchema }) { reason }: ReasonInput,
  ) {
    return this.cancellation.backOut(caller, id, reason);
  }
}
