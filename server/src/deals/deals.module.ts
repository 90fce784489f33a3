import { Module } from '@nestjs/common';
import { CancellationController } from './cancellation.controller';
import { CancellationService } from './cancellation.service';
import { DealsController } from './deals.controller';
import { DealsService } from './deals.service';
import { NotebookService } from './notebook.service';
import { ProgressService } from './progress.service';

@Module({
  controllers: [DealsController, CancellationController],
  providers: [
    DealsService,
    NotebookService,
    ProgressService,
    CancellationService,
  ],
})
export class DealsModule {}
