import { Controller, Get } from '@nestjs/common';
import * as z from 'zod';
import { readClock } from '../db/clock';
import { Database } from '../db/database';
import { Events } from '../events/events.service';
import { AllowProbes } from '../http/access';
import { Answers } from '../http/contract';
import { Refusal } from '../http/refusal';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly db: Database, private readonly events: Events) {}

  @Get('live')
  @AllowProbes()
  @Answers(200, healthSchema)
  live() {
    return { status: 'ok' };
  }

  @Get('ready')
  @AllowProbes()
  @Answers(200, healthSchema)
  async ready() {
    if (!this.events.listening.value) {
      throw new Refusal('unavailable');
    }
    await this.db.system(readClock);
    return this.live();
  }
}
