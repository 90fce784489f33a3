import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import * as z from 'zod';
import {
  contactInputSchema,
  dealCountsSchema,
  dealListQuerySchema,
  dealPatchSchema,
  dealSchema,
  dealSummarySchema,
  noteInputSchema,
  pageOf,
  serviceTypes,
  stageInputSchema,
  tickInputSchema,
  type ContactInput,
  type DealListQuery,
  type DealPatch,
  type NoteInput,
  type ServiceType,
  type StageInput,
  type TickInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling } from '../http/access';
import { Answers, Id } from '../http/contract';
import { DealsService } from './deals.service';
import { NotebookService } from './notebook.service';
import { ProgressService } from './progress.service';

@Controller('deals')
export class DealsController {
  constructor(
    private readonly deals: DealsService,
    private readonly notebook: NotebookService,
    private readonly progress: ProgressService,
  ) {}

  @Get()
  @Allow('approved')
  @Answers(200, pageOf(dealSummarySchema))
  list(
    @Calling() caller: Caller,
    @Query({ schema: dealListQuerySchema }) query: DealListQuery,
  ) {
    return this.deals.list(caller, query);
  }

  @Get('counts')
  @Allow('approved')
  @Answers(200, dealCountsSchema)
  counts(@Calling() caller: Caller) {
    return this.deals.counts(caller);
  }

  @Get(':id')
  @Allow('approved')
  @Answers(200, dealSchema)
  read(@Calling() caller: Caller, @Id() id: string) {
    return this.deals.read(caller, id);
  }

  @Patch(':id')
  @Allow('approved')
  @Answers(200, dealSchema)
  change(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: dealPatchSchema }) patch: DealPatch,
  ) {
    return this.notebook.change(caller, id, patch);
  }

  @Post(':id/notes')
  @Allow('approved')
  @Answers(201, dealSchema)
  addNote(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: noteInputSchema }) note: NoteInput,
  ) {
    return this.notebook.addEntry(caller, id, { ...note, kind: 'note' });
  }

  @Post(':id/contacts')
  @Allow('approved')
  @Answers(201, dealSchema)
  logContact(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: contactInputSchema }) contact: ContactInput,
  ) {
    return this.notebook.addEntry(caller, id, contact);
  }

  @Patch(':id/stage')
  @Allow('approved')
  @Answers(200, dealSchema)
  move(
    @Calling() caller: Caller,
    @Id() id: string,
    @Body({ schema: stageInputSchema }) move: StageInput,
  ) {
    return this.progress.move(caller, id, move);
  }

  @Put(':id/checklist/:type')
  @Allow('approved')
  @Answers(200, dealSchema)
  tick(
    @Calling() caller: Caller,
    @Id() id: string,
    @Param('type', { schema: z.enum(serviceTypes) }) type: ServiceType,
    @Body({ schema: tickInputSchema }) { done }: TickInput,
  ) {
    return this.progress.tick(caller, id, { type, done });
  }

  @Put(':id/photos/:mediaId')
  @Allow('approved')
  @Answers(200, dealSchema)
  attachPhoto(
    @Calling() caller: Caller,
    @Id() id: string,
    @Id('mediaId') mediaId: string,
  ) {
    return this.progress.attachPhoto(caller, id, mediaId);
  }

  @Delete(':id/photos/:mediaId')
  @Allow('approved')
  @Answers(200, dealSchema)
  removePhoto(
    @Calling() caller: Caller,
    @Id() id: string,
    @Id('mediaId') mediaId: string,
  ) {
    return this.progress.removePhoto(caller, id, mediaId);
  }
}
