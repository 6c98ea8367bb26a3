import MapPin from "lucide-react-native/icons/map-pin";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { toggleMember } from "@/lib/collections/toggle-member";
import { appendTags, findExceededTagLimit } from "@/lib/tags/tags";
import {
  listNeighbourhoodTags,
  ROUTE_LIMITS,
  type RouteFormValues,
  resolveTags,
} from "@/pages/route/draft/route-draft";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { TagInput } from "@/shared/ui/tag-input/TagInput";

const LIMIT_MESSAGE_KEYS = {
  tagCount: "route.form.tagLimit",
  tagLength: "route.form.tagTooLong",
} as const;

type AreasFieldProps = { control: Control<RouteFormValues>; stops: MuralSummary[] };

/** The route's place tags: the stops' neighbourhoods as toggles, and any typed name. */
export const AreasField = ({ control, stops }: AreasFieldProps) => {
  const { t } = useTranslation();
  const { value: chosenTags, onChange: setTags } = useController({ control, name: "tags" }).field;
  const tags = resolveTags(chosenTags, stops);

  const findTagError = (text: string) => {
    const limit = findExceededTagLimit(appendTags(tags, text), ROUTE_LIMITS);
    return limit && t(LIMIT_MESSAGE_KEYS[limit], { count: ROUTE_LIMITS[limit] });
  };
  const { field } = useController({ control, name: "tagText", rules: { validate: findTagError } });
  const { ref: inputRef, value: text, onChange: setText } = field;
  const errorMessage = findTagError(text);

  const addTypedTags = () => {
    if (errorMessage) return;
    setTags(appendTags(tags, text));
    setText("");
  };
  const toggleTag = (name: string) => setTags(toggleMember(tags, name));

  return (
    <Column gap="sm">
      <TagInput
        ref={inputRef}
        icon={MapPin}
        label={t("route.form.areas")}
        placeholder={t("route.form.areaPlaceholder")}
        error={errorMessage}
        value={text}
        addLabel={t("route.form.addArea")}
        onChangeText={setText}
        onAdd={addTypedTags}
      />
      <Row shouldWrap>
        {[...new Set([...listNeighbourhoodTags(stops), ...tags])].map((name) => (
          <Chip
            key={name}
            label={`#${name}`}
            isSelected={tags.includes(name)}
            onPress={() => toggleTag(name)}
          />
        ))}
      </Row>
    </Column>
  );
};
