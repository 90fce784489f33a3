import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { OpenApiController } from './openApi.controller';
import { RateLimits } from './rateLimits';
import { RefusalFilter } from './refusal.filter';
import { SchemaPipe } from './schema.pipe';

@Module({
  controllers: [OpenApiController],
  providers: [
    RateLimits,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_PIPE, useClass: SchemaPipe },
    { provide: APP_FILTER, useClass: RefusalFilter },
  ],
})
export class HttpModule {}
