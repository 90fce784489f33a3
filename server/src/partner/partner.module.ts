import { Module } from '@nestjs/common';
import { PartnerController } from './partner.controller';
import { PartnerRequestsService } from './partnerRequests.service';
import { SelectionService } from './selection.service';

@Module({
  controllers: [PartnerController],
  providers: [PartnerRequestsService, SelectionService],
})
export class PartnerModule {}
