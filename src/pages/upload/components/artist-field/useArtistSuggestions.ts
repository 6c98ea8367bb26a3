import { keepPreviousData, useQuery } from "@tanstack/react-query";
import {
  listArtistNamesOptions,
  listUsersOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { useSuggestionQuery } from "@/pages/upload/hooks/useSuggestionQuery";

const MAX_SUGGESTION_COUNT = 3;

/** Artists with an account, and names that other murals credit. Offline, there are none. */
export const useArtistSuggestions = (text: string) => {
  const { q, isEnabled } = useSuggestionQuery(text);
  const options = { enabled: isEnabled, placeholderData: keepPreviousData };
  const users = useQuery({
    ...listUsersOptions({ query: { q, is_artist: true, limit: MAX_SUGGESTION_COUNT } }),
    ...options,
  });
  const credits = useQuery({ ...listArtistNamesOptions({ query: { q } }), ...options });
  if (!isEnabled) return { artists: [], names: [] };

  const names = credits.data?.results.map(({ name }) => name).filter((name) => name !== text);
  return { artists: users.data?.results ?? [], names: names?.slice(0, MAX_SUGGESTION_COUNT) ?? [] };
};
