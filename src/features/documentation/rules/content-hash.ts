import type { Signature } from '@/api/schema';

type HashedSignature = Pick<Signature, 'id' | 'signedAt' | 'svgPath'>;

/** The text whose SHA-256 is `contentHash`. `signatures` are the entry's own valid ones, in any order. */
export function buildHashInput(bodyHtml: string, signatures: HashedSignature[], occurredAt: string): string {
  const paths = [...signatures]
    .sort((a, b) => Date.parse(a.signedAt) - Date.parse(b.signedAt) || (a.id < b.id ? -1 : 1))
    .map((signature) => signature.svgPath);
  return `${bodyHtml}${paths.join('')}${new Date(occurredAt).toISOString().slice(0, 19)}Z`;
}

/** As in `9f2c 41ab … e85c`. */
export function formatShortHash(hash: string): string {
  return `${hash.slice(0, 4)} ${hash.slice(4, 8)} … ${hash.slice(-4)}`;
}
