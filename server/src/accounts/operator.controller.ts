import { Controller, Get } from '@nestjs/common';
import { operatorSchema, type Operator } from '@chulgo/domain';
import { AllowAnyone } from '../http/access';
import { Answers } from '../http/contract';
import { supportEmailOf } from '../mail/supportEmail';
import { Settings } from '../settings';

@Controller('operator')
export class OperatorController {
  constructor(private readonly settings: Settings) {}

  @Get()
  @AllowAnyone()
  @Answers(200, operatorSchema)
  read(): Operator {
    const { settings } = this;
    return {
      supportEmail: supportEmailOf(settings),
      supportPhone: settings.SUPPORT_PHONE ?? null,
      retentionDays: {
        idCard: settings.KEEP_ID_CARD_DAYS,
        abandonedApplication: settings.KEEP_ABANDONED_APPLICATION_DAYS,
        customerData: settings.KEEP_CUSTOMER_DATA_DAYS,
        unattachedUpload: settings.KEEP_UNATTACHED_UPLOAD_DAYS,
        suspensionMark: settings.KEEP_SUSPENSION_MARK_DAYS,
      },
    };
  }
}
