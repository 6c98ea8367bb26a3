/** Returns `undefined` unless `text` is a number whose magnitude is at most `limit`. */
export const parseNumber = (text: string | undefined, limit: number) => {
  const value = Number.parseFloat(text ?? "");
  return Math.abs(value) <= limit ? value : undefined;
};

export const parsePosition = (latText?: string, lngText?: string) => {
  const lat = parseNumber(latText, 90);
  const lng = parseNumber(lngText, 180);
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
};
