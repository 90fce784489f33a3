import { Module } from '@nestjs/common';
import { DeadlineSweep } from './deadlineSweep.service';
import { FeedService } from './feed.service';
import { KnownRequests } from './knownRequests.service';
import { RequestsController } from './requests.controller';
import { RequestsService } from './requests.service';

@Module({
  controllers: [RequestsController],
  providers: [DeadlineSweep, FeedService, KnownRequests, RequestsService],
  exports: [KnownRequests, RequestsService],
})
export class RequestsModule {}
