/** Splits typed text at commas and `#`, into names in the form that the server stores. */
export const parseTags = (text: string): string[] =>
  text
    .split(/[,#]/)
    .map((name) => name.trim().toLowerCase().replace(/\s+/g, " "))
    .filter((name) => name !== "");

export const appendTags = (tags: string[], text: string): string[] => [
  ...new Set([...tags, ...parseTags(text)]),
];
