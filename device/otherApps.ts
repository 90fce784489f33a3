/** Each call rejects when nothing on the device can take it. */
export interface OtherApps {
  call(phone: string): Promise<void>;
  text(phone: string): Promise<void>;
  mail(address: string): Promise<void>;
  share(message: string): Promise<void>;
  openSettings(): Promise<void>;
}
