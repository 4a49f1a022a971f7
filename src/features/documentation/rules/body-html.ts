import { Parser } from 'htmlparser2';

/** The server's limit for `bodyHtml`. */
export const MAX_BODY_LENGTH = 200_000;

const EXCERPT_LENGTH = 200;
const inlineTags = new Set(['b', 'strong', 'i', 'em', 'u']);
const headingTags = new Set(['h2', 'h3']);
const allowedTags = new Set([...inlineTags, ...headingTags, 'p', 'br', 'ul', 'ol', 'li']);
const tagsWithoutText = new Set(['script', 'style']);
const entitiesByCharacter: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&#34;',
  "'": '&#39;',
};

function escapeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[&<>"']/g, (character) => entitiesByCharacter[character]!);
}

/** Returns HTML that the server's sanitiser stores unchanged, so that the phone compares what the server compares. */
export function sanitiseBodyHtml(html: string): string {
  let result = '';
  let isTextSkipped = false;
  new Parser({
    onopentag(name) {
      isTextSkipped = tagsWithoutText.has(name);
      if (allowedTags.has(name)) result += `<${name}>`;
    },
    ontext(text) {
      if (!isTextSkipped) result += escapeText(text);
    },
    onclosetag(name) {
      isTextSkipped = false;
      if (allowedTags.has(name) && name !== 'br') result += `</${name}>`;
    },
  }).end(html);
  return result;
}

/** The native editors put a newline after each block and write an empty text as `<br>` or `<p></p>`. */
export function parseEditorHtml(editorHtml: string): string {
  return sanitiseBodyHtml(editorHtml.replace(/>\n/g, '>')).replace(/^(<br>|<p><\/p>)+$/, '');
}

/** The native parsers recognise HTML by this wrapper. */
export function toEditorHtml(bodyHtml: string): string {
  return bodyHtml && `<html>${bodyHtml}</html>`;
}

function extractText(html: string, includesHeadings: boolean): string {
  let result = '';
  let isTextSkipped = false;
  new Parser({
    onopentag(name) {
      if (!inlineTags.has(name)) result += ' ';
      if (headingTags.has(name)) isTextSkipped = !includesHeadings;
    },
    ontext(text) {
      if (!isTextSkipped) result += text;
    },
    onclosetag(name) {
      if (!inlineTags.has(name)) result += ' ';
      if (headingTags.has(name)) isTextSkipped = false;
    },
  }).end(html);
  return result.replace(/[\s\u200B]+/g, ' ').trim();
}

export function getPlainText(bodyHtml: string): string {
  return extractText(bodyHtml, true);
}

/** Leaves out the headings, which an outline repeats in every entry. */
export function getExcerpt(bodyHtml: string): string {
  return extractText(bodyHtml, false).slice(0, EXCERPT_LENGTH);
}

/** Each heading is followed by an empty line to write in, and another one separates the sections. */
export function buildOutline(headings: string[]): string {
  return headings.map((heading) => `<h3>${escapeText(heading)}</h3><br>`).join('<br>');
}
