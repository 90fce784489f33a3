import { Controller, Get, Post, Query, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import {
  photoQuerySchema,
  uploadedSchema,
  uploadQuerySchema,
  type PhotoQuery,
  type UploadQuery,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Allow, Calling, unsuspendedDealers } from '../http/access';
import { Answers, Id } from '../http/contract';
import { MediaService } from './media.service';

const binary = { type: 'string', format: 'binary' };

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @Allow(...unsuspendedDealers)
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      properties: { file: binary },
      required: ['file'],
    },
  })
  @Answers(201, uploadedSchema)
  upload(
    @Calling() caller: Caller,
    @Query({ schema: uploadQuerySchema }) query: UploadQuery,
    @Req() request: FastifyRequest,
  ) {
    return this.media.upload(caller, query, request.raw);
  }

  @Get(':id')
  @Allow(...unsuspendedDealers, 'reviewer', 'partner')
  @ApiOkResponse({
    description: 'The photo',
    content: { 'image/jpeg': { schema: binary } },
  })
  read(
    @Calling() caller: Caller,
    @Id() id: string,
    @Query({ schema: photoQuerySchema }) query: PhotoQuery,
  ) {
    return this.media.read(caller, id, query);
  }
}
