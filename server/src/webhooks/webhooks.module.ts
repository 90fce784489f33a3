import { Module } from '@nestjs/common';
import { WebhookSender } from './webhookSender.service';

@Module({ providers: [WebhookSender] })
export class WebhooksModule {}
