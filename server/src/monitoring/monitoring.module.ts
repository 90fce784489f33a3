import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { StreamModule } from '../stream/stream.module';
import { Gauges } from './gauges';
import { Prometheus } from './prometheus.service';

@Module({
  imports: [MediaModule, StreamModule],
  providers: [Gauges, Prometheus],
})
export class MonitoringModule {}
