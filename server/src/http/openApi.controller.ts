import { Controller, Get, type INestApplication } from '@nestjs/common';
import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';
import * as z from 'zod';
import { errorSchema, errorStatuses } from '@chulgo/domain';
import { AllowAnyone } from './access';
import { Answers } from './contract';

function documentOf(app: INestApplication): object {
  const codes = Object.entries(errorStatuses);
  const errors = [...new Set(Object.values(errorStatuses))].map(status => ({
    status,
    description: codes
      .flatMap(([code, its]) => (its === status ? code : []))
      .join(', '),
    schema: { $ref: getSchemaPath('Error') },
  }));
  const base = new DocumentBuilder()
    // 3.0 can't say that a choice of values or types may also be null.
    .setOpenAPIVersion('3.1.0')
    .setTitle('Chulgo')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addGlobalResponse(...errors);
  const document = SwaggerModule.createDocument(app, base.build());
  const schemas = { Error: z.toJSONSchema(errorSchema) };
  return { ...document, components: { ...document.components, schemas } };
}

@Controller()
export class OpenApiController {
  private app?: INestApplication;
  private document?: object;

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
