import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  pageOf,
  pageQuerySchema,
  templateInputSchema,
  templatePatchSchema,
  templateSchema,
  type PageQuery,
  type TemplateInput,
  type TemplatePatch,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { TemplatesService } from './templates.service';

@Controller('templates')
export class TemplatesController {
  constructor(private readonly templates: TemplatesService) {}

  @Get()
  @Allow('approved')
  @Answers(200, pageOf(templateSchema))
  list(
    @Calling() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.templates.list(caller, query);
  }

  @Post()
  @Allow('approved')
  @Answers(201, templateSchema)
  create(
    @Calling() caller: Caller,
    @Body({ schema: templateInputSchema }) input: TemplateInput,
  ) {
    return this.templates.create(caller, input);
  }

  @Patch(':id')
  @Allow('approved')
  @Answers(200, templateSchema)
  change(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: templatePatchSchema }) patch: TemplatePatch,
  ) {
    return this.templates.change(caller, id, patch);
  }

  @Delete(':id')
  @Allow('approved')
  @Answers(204)
  remove(@Calling() caller: Caller, @Id() id: string) {
    return this.templates.remove(caller, id);
  }
}
