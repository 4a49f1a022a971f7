export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const PDF_MIME_TYPE = 'application/pdf';

/** Matched against the first bytes, read as Latin-1. The server detects the type again. */
const signaturesByMimeType = {
  [PDF_MIME_TYPE]: /^(\n|\xef\xbb\xbf)?%PDF-/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/heic': /^.{4}ftyphei[cx]/s,
  'image/heif': /^.{4}ftyp(mif1|heim|heis)/s,
};

const HEADER_BYTE_COUNT = 16;

export const ACCEPTED_MIME_TYPES = Object.keys(signaturesByMimeType);

/** Returns undefined for a type that is not accepted, whatever the file's name says. */
export function detectMimeType(bytes: Uint8Array): string | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  return Object.entries(signaturesByMimeType).find(([, signature]) => signature.test(header))?.[0];
}

export function isImage(file: { mime: string }): boolean {
  return file.mime.startsWith('image/');
}

/** JPEG would turn a PNG's transparent areas black. */
export function getEncodingFormat(mimeType: string): 'jpeg' | 'png' {
  return mimeType === 'image/png' ? 'png' : 'jpeg';
}

export function removeExtension(name: string): string {
  return name.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, '');
}

/** Gives a name the extension of its type, which other apps rely on. */
export function setExtension(name: string, mimeType: string): string {
  return `${removeExtension(name)}.${mimeType === 'image/jpeg' ? 'jpg' : mimeType.split('/')[1]}`;
}
