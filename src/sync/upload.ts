import { ApiError } from '@/api/errors';
import type { HttpResponse } from '@/device/types';

import { markOutboxChanged } from './outbox-write';
import type { OutboxItem, OutboxRequest, SyncContext } from './types';

type UploadRequest = Extract<OutboxRequest, { method: 'UPLOAD' }>;

/** React Native's FormData reads files only from disk, where they are encrypted, so the body is built in memory. */
function encodeMultipart(request: UploadRequest, bytes: Uint8Array, boundary: string): Uint8Array {
  const fieldParts = Object.entries(request.fields).map(
    ([name, value]) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
  );
  const fileName = request.fileName.replace(/["\\\r\n]/g, '_');
  const head = new TextEncoder().encode(
    `${fieldParts.join('')}--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${fileName}"\r\n` +
      `Content-Type: ${request.mimeType}\r\n\r\n`,
  );
  const tail = new TextEncoder().encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + bytes.length + tail.length);
  body.set(head);
  body.set(bytes, head.length);
  body.set(tail, head.length + bytes.length);
  return body;
}

export async function sendUpload(
  context: SyncContext,
  item: OutboxItem,
  request: UploadRequest,
): Promise<HttpResponse> {
  const bytes = await context.files.read(item.id);
  if (!bytes)
    throw new ApiError({
      status: 410,
      code: 'file_missing',
      detail: `queued file ${item.id} is not on the phone`,
    });
  context.status.setState({ uploadProgress: { [item.id]: 0 } });
  try {
    return await context.send({
      method: 'POST',
      path: request.path,
      headers: {
        'Content-Type': `multipart/form-data; boundary=${item.idempotencyKey}`,
        'Idempotency-Key': item.idempotencyKey,
      },
      body: encodeMultipart(request, bytes, item.idempotencyKey),
      onProgress: (sentBytes, totalBytes) =>
        context.status.setState({ uploadProgress: { [item.id]: totalBytes ? sentBytes / totalBytes : 0 } }),
    });
  } catch (error) {
    // Screens read the attempt count to show the upload as failed.
    await context.database.runTransaction(async (transaction) => markOutboxChanged(transaction, item.entity));
    throw error;
  } finally {
    context.status.setState({ uploadProgress: {} });
  }
}
