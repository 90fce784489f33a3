import { Body, Controller, Get, Patch, Put } from '@nestjs/common';
import {
  applicationInputSchema,
  languageInputSchema,
  meSchema,
  profileInputSchema,
  type ApplicationInput,
  type LanguageInput,
  type ProfileInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling, everyAccount } from '../http/access';
import { Answers } from '../http/contract';
import { MeService } from './me.service';

@Controller('me')
export class MeController {
  constructor(private readonly me: MeService) {}

  @Get()
  @Allow(...everyAccount)
  @Answers(200, meSchema)
  read(@Calling() caller: Caller) {
    return this.me.read(caller);
  }

  @Put('language')
  @Allow(...everyAccount)
  @Answers(200, meSchema)
  setLanguage(
    @Calling() caller: Caller,
    @Body({ schema: languageInputSchema }) input: LanguageInput,
  ) {
    return this.me.setLanguage(caller, input);
  }

  @Put('application')
  @Allow('draft', 'pending', 'rejected')
  @Answers(200, meSchema)
  apply(
    @Calling() caller: Caller,
    @Body({ schema: applicationInputSchema }) input: ApplicationInput,
  ) {
    return this.me.apply(caller, input);
  }

  @Patch('profile')
  @Allow('approved')
  @Answers(200, meSchema)
  editProfile(
    @Calling() caller: Caller,
    @Body({ schema: profileInputSchema }) input: ProfileInput,
  ) {
    return this.me.editProfile(caller, input);
  }
}
