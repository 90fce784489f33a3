import { Body, Controller, Post } from '@nestjs/common';
import {
  approveInputSchema,
  dealerFileSchema,
  dealerSchema,
  reasonInputSchema,
  rejectInputSchema,
  type ApproveInput,
  type ReasonInput,
  type RejectInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { DecisionsService } from './decisions.service';

@Controller('review/dealers/:id')
export class DecisionsController {
  constructor(private readonly decisions: DecisionsService) {}

  @Post('approve')
  @Allow('reviewer')
  @Answers(200, dealerSchema)
  approve(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: approveInputSchema }) input: ApproveInput,
  ) {
    return this.decisions.decide(caller, id, 'approve', input);
  }

  @Post('reject')
  @Allow('reviewer')
  @Answers(200, dealerSchema)
  reject(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: rejectInputSchema }) input: RejectInput,
  ) {
    return this.decisions.decide(caller, id, 'reject', input);
  }

  @Post('suspend')
  @Allow('reviewer')
  @Answers(200, dealerSchema)
  suspend(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: reasonInputSchema }) input: ReasonInput,
  ) {
    return this.decisions.decide(caller, id, 'suspend', input);
  }

  @Post('reinstate')
  @Allow('reviewer')
  @Answers(200, dealerSchema)
  reinstate(@Calling() caller: Caller, @Id() id: string) {
    return this.decisions.decide(caller, id, 'reinstate');
  }

  @Post('cancel-deals')
  @Allow('reviewer')
  @Answers(200, dealerFileSchema)
  cancelDeals(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: reasonInputSchema }) { reason }: ReasonInput,
  ) {
    return this.decisions.cancelDeals(caller, id, reason);
  }
}
