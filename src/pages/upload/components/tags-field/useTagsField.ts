import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { listTagsOptions } from "@/lib/api/generated/@tanstack/react-query.gen";
import { appendTags, findExceededTagLimit } from "@/lib/tags/tags";
import { MURAL_LIMITS, type MuralFormValues } from "@/pages/upload/form/mural-form";
import { useMuralForm, useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { useSuggestionQuery } from "@/pages/upload/hooks/useSuggestionQuery";

const MAX_SUGGESTION_COUNT = 6;
const LIMIT_MESSAGE_KEYS = {
  tagCount: "upload.details.tagLimit",
  tagLength: "upload.details.tagTooLong",
} as const;

const useTagSuggestions = (text: string): string[] => {
  const recentTags = useMuralValue("recentTags");
  const { q, isEnabled } = useSuggestionQuery(text.slice(0, MURAL_LIMITS.tagLength));
  const { data } = useQuery({
    ...listTagsOptions({ query: { q, limit: MAX_SUGGESTION_COUNT } }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  return isEnabled ? (data?.results.map(({ name }) => name) ?? []) : recentTags;
};

export const useTagsField = () => {
  const { t } = useTranslation();
  const { setValue, trigger } = useMuralForm();
  const tags = useMuralValue("tags");

  const findTagError = (names: string[]) => {
    const limit = findExceededTagLimit(names, MURAL_LIMITS);
    return limit && t(LIMIT_MESSAGE_KEYS[limit], { count: MURAL_LIMITS[limit] });
  };

  const { field, fieldState } = useController<MuralFormValues, "tagText">({
    name: "tagText",
    rules: { validate: (text, values) => findTagError(appendTags(values.tags, text)) },
  });
  const { ref: inputRef, value: text, onChange } = field;
  const suggestions = useTagSuggestions(text).filter((name) => !tags.includes(name));

  /** Text that breaks a limit stays in the input, where the field's rule explains it. */
  const addTags = (newText: string) => {
    const names = appendTags(tags, newText);
    if (findTagError(names)) return onChange(newText);
    setValue("tags", names);
    onChange("");
  };

  const removeTag = (name: string) => {
    setValue(
      "tags",
      tags.filter((tag) => tag !== name),
    );
    void trigger("tagText");
  };

  return {
    tags,
    text,
    inputRef,
    error: fieldState.error?.message,
    suggestions: suggestions.slice(0, MAX_SUGGESTION_COUNT),
    changeText: (newText: string) => (newText.endsWith(",") ? addTags(newText) : onChange(newText)),
    addTags,
    removeTag,
  };
};
