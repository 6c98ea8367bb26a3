import { useDebounce } from "use-debounce";

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;

/** The debounced query for an autocomplete. It is disabled as soon as `text` is too short. */
export const useSuggestionQuery = (text: string) => {
  const query = text.trim();
  const [q] = useDebounce(query, DEBOUNCE_MS);
  return { q, isEnabled: Math.min(query.length, q.length) >= MIN_QUERY_LENGTH };
};
