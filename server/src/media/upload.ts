import { randomUUID } from 'node:crypto';
import {
  open,
  readdir,
  rm,
  stat,
  writeFile,
  type FileHandle,
} from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { Busboy } from '@fastify/busboy';
import { hourMs, limits } from '@chulgo/domain';
import { invalid, Refusal } from '../http/refusal';

/** A received file. It waits on disk, so a queue of them takes no memory. */
export interface Upload {
  path: string;
  /** Whether its sender has hung up. */
  isGivenUp(): boolean;
}

const namePrefix = 'chulgo-upload-';

const tooLarge = () =>
  new Refusal('too_large', {
    message: `An image is at most ${limits.imageBytes / 2 ** 20} MB`,
  });

const brokenForm = () =>
  new Refusal('malformed', { message: 'The multipart form is incomplete' });

function formReaderFor({ headers }: IncomingMessage) {
  if (
    Number(headers['content-length']) >
    limits.imageBytes + limits.bodyBytes
  ) {
    throw tooLarge();
  }
  try {
    return new Busboy({
      headers: { 'content-type': headers['content-type'] ?? '' },
      // A part may come with no type and no file name.
      isPartAFile: name => name === 'file',
      limits: { files: 1, fields: 0, parts: 20, fileSize: limits.imageBytes },
    });
  } catch {
    throw invalid({ file: 'required' });
  }
}

function copyFilePart(request: IncomingMessage, to: FileHandle): Promise<void> {
  return new Promise((resolve, reject) => {
    const form = formReaderFor(request);
    let copying: Promise<void> | undefined;
    const fail = (error: unknown) => {
      // The rest is thrown away, since a client that is still sending hears no answer.
      request.unpipe(form).resume();
      reject(error);
    };
    form
      .on('file', (_name, file) => {
        file.on('limit', () => fail(tooLarge()));
        file.on('error', () => fail(brokenForm()));
        copying = writeFile(to, file).catch(fail);
      })
      .on('filesLimit', () => fail(invalid({ file: 'too_many' })))
      .on('partsLimit', () => fail(new Refusal('too_large')))
      .on('error', () => fail(brokenForm()))
      .on('finish', () =>
        copying ? copying.then(resolve) : fail(invalid({ file: 'required' })),
      );
    finished(request, error => error && fail(brokenForm()));
    request.pipe(form);
  });
}

/** Receives the form's part named `file`, and keeps it while `work` runs. */
export async function withUpload<Result>(
  request: IncomingMessage,
  work: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const { socket } = request;
  const path = join(tmpdir(), namePrefix + randomUUID());
  const file = await open(path, 'wx', 0o600);
  try {
    await copyFilePart(request, file).finally(() => file.close());
    return await work({ path, isGivenUp: () => socket.destroyed });
  } finally {
    await rm(path, { force: true });
  }
}

/** A killed server leaves its waiting originals behind. */
export async function removeStrandedUploads(): Promise<void> {
  const paths = (await readdir(tmpdir()))
    .filter(name => name.startsWith(namePrefix))
    .map(name => join(tmpdir(), name));
  // One may vanish meanwhile, or belong to another user's server.
  await Promise.allSettled(
    paths.map(async path => {
      if ((await stat(path)).mtimeMs < Date.now() - hourMs) {
        await rm(path);
      }
    }),
  );
}
