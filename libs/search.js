function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[-–—,]/g, ' ');
}

/** Matches as the server does: every word, regardless of case, accents and kind of punctuation. */
export function containsWords(text, search) {
  const foldedText = foldText(text);
  return foldText(search)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
