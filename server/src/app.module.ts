import { Module, type DynamicModule } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { AuthModule } from './auth/auth.module';
import { BidsModule } from './bids/bids.module';
import { DealsModule } from './deals/deals.module';
import { HealthModule } from './health/health.module';
import { HttpModule } from './http/http.module';
import { MediaModule } from './media/media.module';
import { MetricsModule } from './metrics/metrics.module';
import { MonitoringModule } from './monitoring/monitoring.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PartnerModule } from './partner/partner.module';
import { RequestsModule } from './requests/requests.module';
import { RetentionModule } from './retention/retention.module';
import { ReviewModule } from './review/review.module';
import { StreamModule } from './stream/stream.module';
import { TemplatesModule } from './templates/templates.module';
import { WebhooksModule } from './webhooks/webhooks.module';
import { Database } from './db/database';
import { Events } from './events/events.service';
import { Jobs } from './jobs/jobs.service';
import { Log } from './log';
import { Settings } from './settings';

@Module({
  imports: [
    AccountsModule,
    AuthModule,
    BidsModule,
    DealsModule,
    HealthModule,
    HttpModule,
    MediaModule,
    MetricsModule,
    MonitoringModule,
    NotificationsModule,
    PartnerModule,
    RequestsModule,
    RetentionModule,
    ReviewModule,
    StreamModule,
    TemplatesModule,
    WebhooksModule,
  ],
})
export class AppModule {
  /** Adds what every feature may ask for. */
  static using(settings: Settings, log: Log): DynamicModule {
    const shared = [
      { provide: Settings, useValue: settings },
      { provide: Log, useValue: log },
      {
        provide: Database,
        useValue: new Database(
          settings.DATABASE_URL,
          settings.DATABASE_POOL_SIZE,
        ),
      },
      Events,
      Jobs,
    ];
    return {
      module: AppModule,
      global: true,
      providers: shared,
      exports: shared,
    };
  }
}
