import addressparser from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings';

export function supportEmailOf({ SUPPORT_EMAIL, MAIL_FROM }: Settings): string {
  const [sender] = addressparser(MAIL_FROM, { flatten: true });
  return SUPPORT_EMAIL ?? sender?.address ?? MAIL_FROM;
}
