import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { MailModule } from '../mail/mail.module';
import { CodeMail } from './codeMail.service';
import { Hasher } from './hasher';
import { Passwords } from './passwords.service';
import { Purge } from './purge.service';
import { SecurityController } from './security.controller';
import { SecurityService } from './security.service';
import { SignInController } from './signIn.controller';
import { SignInService } from './signIn.service';

@Module({
  imports: [AccountsModule, MailModule],
  controllers: [SignInController, SecurityController],
  providers: [
    CodeMail,
    Hasher,
    Passwords,
    Purge,
    SecurityService,
    SignInService,
  ],
})
export class AuthModule {}
