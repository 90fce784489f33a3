export interface Mail {
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  receivedAt: string;
}
