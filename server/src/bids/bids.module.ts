import { Module } from '@nestjs/common';
import { RequestsModule } from '../requests/requests.module';
import { BiddingService } from './bidding.service';
import { BidsController } from './bids.controller';
import { MyBidsService } from './myBids.service';

@Module({
  imports: [RequestsModule],
  controllers: [BidsController],
  providers: [BiddingService, MyBidsService],
})
export class BidsModule {}
