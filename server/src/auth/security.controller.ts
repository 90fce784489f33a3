import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import {
  confirmInputSchema,
  dealerStatuses,
  deleteAccountInputSchema,
  emailInputSchema,
  meSchema,
  passwordInputSchema,
  type ConfirmInput,
  type DeleteAccountInput,
  type EmailInput,
  type PasswordInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import {
  Allow,
  Calling,
  everyAccount,
  unsuspendedDealers,
} from '../http/access';
import { Answers } from '../http/contract';
import { Network } from './network';
import { SecurityService } from './security.service';

@Controller()
export class SecurityController {
  constructor(private readonly security: SecurityService) {}

  @Post('auth/signout')
  @Allow(...everyAccount)
  @Answers(204)
  signOut(@Calling() caller: Caller) {
    return this.security.signOut(caller);
  }

  @Post('auth/signout-others')
  @Allow(...unsuspendedDealers, 'reviewer')
  @Answers(204)
  signOutOthers(@Calling() caller: Caller) {
    return this.security.signOutOthers(caller);
  }

  @Post('auth/confirm')
  @Allow(...unsuspendedDealers)
  @Answers(204)
  confirmEmail(
    @Calling() caller: Caller,
    @Body({ schema: confirmInputSchema }) input: ConfirmInput,
  ) {
    return this.security.confirmEmail(caller, input);
  }

  @Put('me/email')
  @Allow(...unsuspendedDealers)
  @Answers(200, meSchema)
  changeEmail(
    @Calling() caller: Caller,
    @Body({ schema: emailInputSchema }) input: EmailInput,
    @Network() network: string,
  ) {
    return this.security.changeEmail(caller, input, network);
  }

  @Put('me/password')
  @Allow(...unsuspendedDealers, 'reviewer')
  @Answers(204)
  changePassword(
    @Calling() caller: Caller,
    @Body({ schema: passwordInputSchema }) input: PasswordInput,
    @Network() network: string,
  ) {
    return this.security.changePassword(caller, input, network);
  }

  @Delete('me')
  @Allow(...dealerStatuses)
  @Answers(204)
  deleteAccount(
    @Calling() caller: Caller,
    @Body({ schema: deleteAccountInputSchema }) input: DeleteAccountInput,
    @Network() network: string,
  ) {
    return this.security.deleteAccount(caller, input, network);
  }
}
