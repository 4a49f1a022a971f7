const replacementsByLetter: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd' };

/** Lower-cases `text` and removes its diacritics. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßıłøđ]/g, (letter) => replacementsByLetter[letter] ?? letter);
}

/** Holds both spellings of each umlaut, so that `muller` and `mueller` find Müller. Compute it once per record. */
export function createSearchKey(text: string): string {
  const folded = foldText(text);
  const transcribed = foldText(text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e'));
  return transcribed === folded ? folded : `${folded}\n${transcribed}`;
}

/** Returns a test for search keys that contain every word of `query`. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const spellingsPerWord = query
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((word) => createSearchKey(word).split('\n'));
  return (searchKey) =>
    spellingsPerWord.every((spellings) => spellings.some((spelling) => searchKey.includes(spelling)));
}
