/** Ignores case, accents, punctuation and the spellings of Catalan's l·l, as the server does. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/l[·.•∙]l/g, "ll")
    .replace(/[\s#@'’ʼ.,_-]+/g, " ")
    .trim();
