import { hash, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import {
  hourMs,
  mediaPath,
  type PhotoQuery,
  type Uploaded,
  type UploadQuery,
} from '@chulgo/domain';
import { audit } from '../audit/audit';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { media } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { found, Refusal } from '../http/refusal';
import { Jobs } from '../jobs/jobs.service';
import { Log } from '../log';
import { Converter } from './converter';
import { erasePhotoFilesJob } from './eraseMedia';
import { PhotoFiles } from './photoFiles';
import { removeStrandedUploads, withUpload } from './upload';
import { eraseGivenUpUploads, hasRoom, noRoom } from './uploadRoom';

const selectMedia = (tx: Transaction, id: string) =>
  tx.select().from(media).where(eq(media.id, id));

@Injectable()
export class MediaService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly converter: Converter,
    private readonly files: PhotoFiles,
    private readonly jobs: Jobs,
    private readonly log: Log,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(erasePhotoFilesJob, place => this.files.remove(place));
    this.jobs.repeat('strandedUploads', hourMs, removeStrandedUploads);
  }

  async upload(
    caller: Caller,
    { kind, id = randomUUID() }: UploadQuery,
    request: IncomingMessage,
  ): Promise<Uploaded> {
    const { id: ownerId, standing } = await this.db.identify(caller);
    if (kind !== 'idCard' && standing !== 'approved') {
      throw new Refusal('not_approved');
    }
    await this.makeRoom(ownerId);
    const photo = await withUpload(request, upload =>
      this.converter.convert(upload),
    ).catch(this.reportDisk);
    const contentHash = hash('sha256', photo.full, 'base64url');
    // The row comes first: whatever fails next, no file is left that nothing would erase.
    const row = await this.record(caller, { id, ownerId, kind, contentHash });
    if (row.contentHash === contentHash) {
      await this.files.write(row, photo).catch(this.reportDisk);
    }
    const [kept] = await this.db.system(tx => selectMedia(tx, id));
    if (!kept) {
      // The account was deleted while the files were being written.
      await this.files.remove(row);
      throw new Refusal('unauthenticated');
    }
    return { path: mediaPath(id) };
  }

  async read(caller: Caller, id: string, { size }: PhotoQuery) {
    const row = await this.db.as(caller, async tx => {
      const visible = found(await selectMedia(tx, id));
      if (visible.kind === 'idCard') {
        await audit(tx, 'readIdCard', visible.ownerId);
      }
      return visible;
    });
    return this.files.read(row, size ?? 'full').catch(this.reportDisk);
  }

  private makeRoom(ownerId: string): Promise<void> {
    return this.db.system(async tx => {
      if (
        !(await hasRoom(tx, ownerId)) &&
        !(await eraseGivenUpUploads(tx, ownerId))
      ) {
        throw noRoom();
      }
    });
  }

  private record(
    caller: Caller,
    row: typeof media.$inferInsert & { id: string },
  ) {
    return this.db.as(caller, async tx => {
      await takeTurn(tx, 'uploads');
      const [earlier] = await selectMedia(tx, row.id);
      if (earlier) {
        return earlier;
      }
      if (!(await hasRoom(tx, row.ownerId))) {
        throw noRoom();
      }
      return found(
        await tx.insert(media).values(row).onConflictDoNothing().returning(),
      );
    });
  }

  /** A disk that is full or not mounted is an outage. */
  private readonly reportDisk = (error: unknown): never => {
    if (!(error instanceof Error && 'syscall' in error)) {
      throw error;
    }
    this.log.error({ err: error }, 'photo storage failed');
    throw new Refusal('unavailable');
  };
}
