import type { Coordinates } from "@/lib/geo/coordinates";

const PRECISION = 1e5;
const CHARACTER_OFFSET = 63;
/** A number is any run of continuation characters, followed by one final character. */
const ENCODED_NUMBER = /[_-~]*[?-^]/g;

const decodeNumber = (characters: string): number => {
  const zigzag = [...characters].reduceRight(
    (value, character) => value * 32 + ((character.charCodeAt(0) - CHARACTER_OFFSET) % 32),
    0,
  );
  return zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
};

/** Decodes the API's encoded polylines, which have a precision of 5 decimals. */
export const decodePolyline = (encoded: string): Coordinates[] => {
  const deltas = (encoded.match(ENCODED_NUMBER) ?? []).map(decodeNumber);
  const points: Coordinates[] = [];
  let [lat, lng] = [0, 0];
  for (let index = 0; index < deltas.length; index += 2) {
    lat += deltas[index] ?? 0;
    lng += deltas[index + 1] ?? 0;
    points.push({ lat: lat / PRECISION, lng: lng / PRECISION });
  }
  return points;
};

const encodeZigzag = (zigzag: number): string =>
  zigzag < 32
    ? String.fromCharCode(zigzag + CHARACTER_OFFSET)
    : String.fromCharCode((zigzag % 32) + 32 + CHARACTER_OFFSET) +
      encodeZigzag(Math.floor(zigzag / 32));

export const encodePolyline = (points: Coordinates[]): string =>
  points
    .flatMap(({ lat, lng }) => [Math.round(lat * PRECISION), Math.round(lng * PRECISION)])
    .map((value, index, values) => value - (values[index - 2] ?? 0))
    .map((delta) => encodeZigzag(delta < 0 ? -2 * delta - 1 : 2 * delta))
    .join("");
