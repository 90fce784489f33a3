import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { InboxController } from './inbox.controller';
import { InboxService } from './inbox.service';
import { NotificationMail } from './notificationMail.service';
import { RequestDigest } from './requestDigest.service';

@Module({
  imports: [MailModule],
  controllers: [InboxController],
  providers: [InboxService, NotificationMail, RequestDigest],
})
export class NotificationsModule {}
