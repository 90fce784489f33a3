import { Module } from '@nestjs/common';
import { DeadlineSweep } from './deadlineSweep.service';
import { FeedService } from './feed.service';
import { RequestsController } from './requests.controller';
import { RequestsService } from './requests.service';

@Module({
  controllers: [RequestsController],
  providers: [DeadlineSweep, FeedService, RequestsService],
  exports: [RequestsService],
})
export class RequestsModule {}
