import { Module } from '@nestjs/common';
import { MeController } from './me.controller';
import { MeService } from './me.service';
import { OperatorController } from './operator.controller';

@Module({
  controllers: [MeController, OperatorController],
  providers: [MeService],
  exports: [MeService],
})
export class AccountsModule {}
