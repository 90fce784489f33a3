import { Body, Controller, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import {
  codeInputSchema,
  codeRequiredSchema,
  resetInputSchema,
  sessionSchema,
  signInInputSchema,
  signUpInputSchema,
  type CodeInput,
  type ResetInput,
  type SignInInput,
  type SignUpInput,
} from '@chulgo/domain';
import { AllowAnyone } from '../http/access';
import { Answers } from '../http/contract';
import { Network } from './network';
import { SignInService } from './signIn.service';

@Controller('auth')
export class SignInController {
  constructor(private readonly service: SignInService) {}

  @Post('signup')
  @AllowAnyone()
  @Answers(201, sessionSchema)
  signUp(
    @Body({ schema: signUpInputSchema }) input: SignUpInput,
    @Network() network: string,
  ) {
    return this.service.signUp(input, network);
  }

  @Post('signin')
  @AllowAnyone()
  @Answers(200, sessionSchema, { 202: codeRequiredSchema })
  async signIn(
    @Body({ schema: signInInputSchema }) input: SignInInput,
    @Network() network: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ) {
    const answer = await this.service.signIn(input, network);
    reply.status('token' in answer ? 200 : 202);
    return answer;
  }

  @Post('code')
  @AllowAnyone()
  @Answers(202)
  requestCode(@Body({ schema: codeInputSchema }) input: CodeInput) {
    return this.service.requestCode(input);
  }

  @Post('reset')
  @AllowAnyone()
  @Answers(204)
  resetPassword(
    @Body({ schema: resetInputSchema }) input: ResetInput,
    @Network() network: string,
  ) {
    return this.service.resetPassword(input, network);
  }
}
