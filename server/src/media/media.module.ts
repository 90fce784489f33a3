import { Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { Refusal } from '../http/refusal';
import { Converter } from './converter';
import { MediaController } from './media.controller';
import { MediaService } from './media.service';
import { PhotoFiles } from './photoFiles';

@Module({
  controllers: [MediaController],
  providers: [Converter, MediaService, PhotoFiles],
  exports: [Converter],
})
export class MediaModule {
  constructor({ httpAdapter }: HttpAdapterHost<FastifyAdapter>) {
    // An upload stays unread until its caller has been checked. No other route takes a form.
    httpAdapter
      .getInstance()
      .addContentTypeParser('multipart/form-data', (request, _body, done) =>
        done(
          request.routeOptions.url === '/media'
            ? null
            : new Refusal('malformed'),
        ),
      );
  }
}
