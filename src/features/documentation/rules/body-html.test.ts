import fc from 'fast-check';

import cases from '../../../../server/testdata/rules/body-html.json';
import { getExcerpt, getPlainText, parseEditorHtml, sanitiseBodyHtml } from './body-html';

const fragments = [
  '<p>',
  '</p>',
  '<b>',
  '</b>',
  '<br/>',
  '</br>',
  '<li>',
  '<script>',
  '</script>',
  '<img src=a>',
  '<',
  '&',
  '&#252;',
  '"',
  '\r\n',
  'Text',
];

describe('sanitiseBodyHtml', () => {
  it.each(cases)('matches the server for $name', ({ input, expected }) => {
    expect(sanitiseBodyHtml(input)).toBe(expected);
  });

  it('keeps all text on a second pass', () => {
    const property = fc.property(fc.array(fc.constantFrom(...fragments)), (parts) => {
      const sanitised = sanitiseBodyHtml(parts.join(''));
      const removeTags = (html: string) => html.replace(/<[^>]*>/g, '');

      expect(removeTags(sanitiseBodyHtml(sanitised))).toBe(removeTags(sanitised));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('parseEditorHtml', () => {
  it('gives the same HTML for the output of the Android and the iOS editor', () => {
    const androidHtml = '<html>\n<h3>Gr&#252;&#223;e</h3>\n<br>\n<ul>\n<li>a</li>\n</ul>\n</html>';
    const iosHtml = '<html>\n<h3>Grüße</h3>\n<br>\n<ul>\n<li>a</li>\n</ul>\n</html>';

    expect([androidHtml, iosHtml].map(parseEditorHtml)).toEqual(
      Array(2).fill('<h3>Grüße</h3><br><ul><li>a</li></ul>'),
    );
  });

  it.each(['<html>\n<p></p>\n</html>', '<html><br></html>'])('reads %j as empty', (editorHtml) => {
    expect(parseEditorHtml(editorHtml)).toBe('');
  });
});

describe('getPlainText', () => {
  it('separates blocks and keeps a partly formatted word whole', () => {
    expect(getPlainText('<h3>Ziel</h3><ul><li>Haus<b>aufgaben</b></li><li>Sport</li></ul>')).toBe(
      'Ziel Hausaufgaben Sport',
    );
  });
});

describe('getExcerpt', () => {
  it('decodes entities and leaves out headings', () => {
    expect(getExcerpt('<html><h3>Situation</h3><p>M&#252;ller sagt &#34;ja&#34;</p></html>')).toBe(
      'Müller sagt "ja"',
    );
  });
});
