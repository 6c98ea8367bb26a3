/** Splits typed text at commas and `#`, into names in the form that the server stores. */
const parseTags = (text: string): string[] =>
  text
    .split(/[,#]/)
    .map((name) => name.trim().toLowerCase().replace(/\s+/g, " "))
    .filter((name) => name !== "");

export const appendTags = (tags: string[], text: string): string[] => [
  ...new Set([...tags, ...parseTags(text)]),
];

/** Returns the name of the first limit in `limits` that `tags` exceed, if any. */
export const findExceededTagLimit = (
  tags: string[],
  limits: { tagCount: number; tagLength: number },
) => {
  if (tags.length > limits.tagCount) return "tagCount";
  return tags.some((name) => name.length > limits.tagLength) ? "tagLength" : undefined;
};
