function toTurkishUpperCase(letter: string): string {
  return letter === 'i' ? 'İ' : letter.toUpperCase();
}

/** The first letters of the first and last words: "ismail ışık" gives "İI". */
export function getInitials(displayName: string): string {
  const letters = displayName
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  const outerLetters = letters.filter((_, index) => index === 0 || index === letters.length - 1);
  return outerLetters.map(toTurkishUpperCase).join('');
}
