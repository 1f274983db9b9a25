import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { NoSuchKey, NoSuchUpload, NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { pino } from 'pino';
import type { ByteRange, StagedFile, Storage } from '../ports/storage';

export interface S3Options {
  bucket: string;
  region: string;
  /** Undefined for Amazon S3. */
  endpoint: string | undefined;
  accessKeyId: string;
  secretAccessKey: string;
}

const HEALTH_PROBE_KEY = 'health-probe';
/** A transfer moves at the pace of a phone or a browser. */
const TRANSFER_IDLE_TIMEOUT_MS = 300_000;
/** Commits and deletions run inside database transactions, so three attempts must end before those time out. */
const COMMAND_IDLE_TIMEOUT_MS = 15_000;

function createClient(
  { region, endpoint, accessKeyId, secretAccessKey }: S3Options,
  idleTimeoutMs: number,
): S3 {
  // Each upload and download holds a socket at its client's pace; the SDK's default of 50 would queue the rest.
  const agentOptions = { maxSockets: Infinity };
  return new S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    // The default checksum trailer is not supported by every compatible store.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Without a logger the SDK prints a plain line for every interrupted upload.
    logger: pino({ enabled: false }),
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: idleTimeoutMs,
      httpAgent: agentOptions,
      httpsAgent: agentOptions,
    },
  });
}

function ignoreMissingObject(error: unknown): null {
  if (error instanceof NoSuchKey || error instanceof NotFound || error instanceof NoSuchUpload) return null;
  throw error;
}

/** A multipart upload of one part: its bytes are durable but invisible until the upload is completed. */
async function stageObject(
  { client, transferClient }: { client: S3; transferClient: S3 },
  Bucket: string,
  Key: string,
  body: Readable,
  byteCount: number,
): Promise<StagedFile> {
  const { UploadId } = await client.createMultipartUpload({ Bucket, Key });
  const upload = { Bucket, Key, UploadId };
  let isCommitted = false;

  async function discard(): Promise<void> {
    if (!isCommitted) await client.abortMultipartUpload(upload).catch(ignoreMissingObject);
  }

  // The store may accept the last byte before the body fails its hash check, so both must succeed.
  const abortController = new AbortController();
  try {
    const [{ ETag }] = await Promise.all([
      transferClient.uploadPart(
        { ...upload, PartNumber: 1, Body: body, ContentLength: byteCount },
        { abortSignal: abortController.signal },
      ),
      finished(body),
    ]);
    return {
      async commit() {
        await client.completeMultipartUpload({
          ...upload,
          MultipartUpload: { Parts: [{ PartNumber: 1, ETag }] },
        });
        isCommitted = true;
      },
      discard,
    };
  } catch (error) {
    abortController.abort();
    await discard();
    throw error;
  }
}

export function createS3Storage(options: S3Options): Storage {
  const client = createClient(options, COMMAND_IDLE_TIMEOUT_MS);
  const transferClient = createClient(options, TRANSFER_IDLE_TIMEOUT_MS);
  const Bucket = options.bucket;
  let startTimeByUploadId = new Map<string | undefined, Date>();

  async function listKeys(directory: string): Promise<string[]> {
    const keys: string[] = [];
    for await (const { Contents = [] } of paginateListObjectsV2(
      { client },
      { Bucket, Prefix: `${directory}/` },
    )) {
      keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
    }
    return keys;
  }

  async function deleteFile(Key: string): Promise<void> {
    await client.deleteObject({ Bucket, Key }).catch(ignoreMissingObject);
  }

  async function readObject(Key: string, range?: ByteRange): Promise<Readable | null> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    const object = await transferClient.getObject({ Bucket, Key, Range }).catch(ignoreMissingObject);
    return object && (object.Body as Readable);
  }

  return {
    listKeys,
    deleteFile,
    read: readObject,
    readChunks: readObject,
    stage: (key, body, byteCount) => stageObject({ client, transferClient }, Bucket, key, body, byteCount),

    async getSize(Key) {
      const object = await client.headObject({ Bucket, Key }).catch(ignoreMissingObject);
      return object?.ContentLength ?? null;
    },

    // Not DeleteObjects: it requires a checksum header on which compatible stores disagree.
    async deleteDirectory(directory) {
      await Promise.all((await listKeys(directory)).map(deleteFile));
    },

    // One page of at most 1,000 uploads; the next run takes the rest.
    async discardStagedBefore(time) {
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket });
      // SeaweedFS omits `Initiated`, so there an upload's age counts from when this process first listed it.
      startTimeByUploadId = new Map(
        Uploads.map(({ UploadId, Initiated }) => [
          UploadId,
          Initiated ?? startTimeByUploadId.get(UploadId) ?? new Date(),
        ]),
      );
      for (const { Key, UploadId } of Uploads) {
        if (startTimeByUploadId.get(UploadId)! < time)
          await client.abortMultipartUpload({ Bucket, Key, UploadId }).catch(ignoreMissingObject);
      }
    },

    async checkHealth() {
      await client.putObject({ Bucket, Key: HEALTH_PROBE_KEY, Body: 'probe' });
    },
  };
}
