import { Module } from '@nestjs/common';
import { Relay } from './relay.service';
import { StreamController } from './stream.controller';
import { Streams } from './streams.service';

@Module({
  controllers: [StreamController],
  providers: [Relay, Streams],
  exports: [Streams],
})
export class StreamModule {}
