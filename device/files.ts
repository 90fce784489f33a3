/**
 * Local copies of photos that wait to be uploaded. A copy is known by its name
 * alone, because iOS moves the app's folder between launches.
 */
export interface Files {
  keep(uri: string, name: string): Promise<{ bytes: number }>;
  /** An address that an `Image` can show. */
  uriOf(name: string): Promise<string>;
  /** A multipart body with the copy as its `file` part. */
  formOf(name: string): Promise<FormData>;
  /** Does nothing when the copy is already gone. */
  remove(name: string): Promise<void>;
}
