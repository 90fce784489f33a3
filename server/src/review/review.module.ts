import { Module } from '@nestjs/common';
import { DecisionsController } from './decisions.controller';
import { DecisionsService } from './decisions.service';
import { DeskController } from './desk.controller';
import { DeskService } from './desk.service';

@Module({
  controllers: [DeskController, DecisionsController],
  providers: [DeskService, DecisionsService],
})
export class ReviewModule {}
