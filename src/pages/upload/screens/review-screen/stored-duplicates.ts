import { listSeenPins } from "@/lib/cache/seen-pins";
import { type Bounds, type Coordinates, calculateDistance } from "@/lib/geo/coordinates";
import { normalizeSearchText } from "@/lib/text/normalize-search-text";
import { type MuralPin, parsePins, sortByDistance } from "@/shared/map/mural-pins/mural-pin";

const DUPLICATE_RADIUS_METERS = 15;
const MAX_DUPLICATE_COUNT = 3;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** Shorter words are mostly articles and prepositions. */
const MIN_KEYWORD_LENGTH = 4;

const splitWords = (title: string) => normalizeSearchText(title).split(" ");

/** True if one title has all the words of the other, or they share a keyword. */
const getIsSimilarTitle = (title: string, otherTitle: string): boolean => {
  const [words, otherWords] = [new Set(splitWords(title)), new Set(splitWords(otherTitle))];
  const sharedWords = [...words].filter((word) => otherWords.has(word));
  return (
    sharedWords.length === Math.min(words.size, otherWords.size) ||
    sharedWords.some((word) => word.length >= MIN_KEYWORD_LENGTH)
  );
};

/** Approximates the server's duplicate check with the pins that the map has stored. */
export const listStoredDuplicates = (title: string, position: Coordinates): MuralPin[] => {
  const duplicates = parsePins(listSeenPins(WORLD_BOUNDS))
    .filter((pin) => calculateDistance(pin, position) <= DUPLICATE_RADIUS_METERS)
    .filter((pin) => getIsSimilarTitle(pin.title, title));
  return sortByDistance(duplicates, position).slice(0, MAX_DUPLICATE_COUNT);
};
