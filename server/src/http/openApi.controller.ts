import { Controller, Get, type INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  SwaggerModule,
  type OpenAPIObject,
} from '@nestjs/swagger';
import * as z from 'zod';
import { errorSchema, errorStatuses } from '@chulgo/domain';
import { AllowAnyone } from './access';
import { Answers } from './contract';

function documentOf(app: INestApplication): OpenAPIObject {
  const codes = Object.entries(errorStatuses);
  const errors = [...new Set(Object.values(errorStatuses))].map(status => ({
    status,
    description: codes
      .flatMap(([code, its]) => (its === status ? code : []))
      .join(', '),
    standardSchema: errorSchema,
  }));
  const base = new DocumentBuilder()
    .setTitle('Chulgo')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addGlobalResponse(...errors);
  return SwaggerModule.createDocument(app, base.build());
}

@Controller()
export class OpenApiController {
  private app?: INestApplication;
  private document?: OpenAPIObject;

  describe(app: INestApplication): void {
    this.app = app;
  }

  @Get('openapi.json')
  @AllowAnyone()
  @Answers(200, z.looseObject({}))
  read() {
    this.document ??= this.app && documentOf(this.app);
    return this.document;
  }
}
