import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { MuralSummary } from "@/lib/api/generated/types.gen";
import { appendTags } from "@/lib/tags/tags";
import {
  listNeighbourhoodTags,
  ROUTE_LIMITS,
  type RouteFormValues,
  resolveTags,
} from "@/pages/route/draft/route-draft";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { TextField } from "@/shared/ui/text-field/TextField";

type AreasFieldProps = { control: Control<RouteFormValues>; stops: MuralSummary[] };

/** The route's place tags: the stops' neighbourhoods as toggles, and any typed name. */
export const AreasField = ({ control, stops }: AreasFieldProps) => {
  const { t } = useTranslation();
  const { value: chosenTags, onChange: setTags } = useController({ control, name: "tags" }).field;
  const tags = resolveTags(chosenTags, stops);
  const { tagCount, tagLength } = ROUTE_LIMITS;

  const findProblem = (text: string) => {
    const names = appendTags(tags, text);
    if (names.length > tagCount) return t("route.form.tagLimit", { count: tagCount });
    const hasLongName = names.some((name) => name.length > tagLength);
    return hasLongName ? t("route.form.tagTooLong", { count: tagLength }) : undefined;
  };
  const { field } = useController({ control, name: "tagText", rules: { validate: findProblem } });
  const { ref: inputRef, value: text, onChange: setText } = field;
  const problem = findProblem(text);

  const addTypedTags = () => {
    if (problem) return;
    setTags(appendTags(tags, text));
    setText("");
  };
  const toggleTag = (name: string) =>
    setTags(tags.includes(name) ? tags.filter((tag) => tag !== name) : [...tags, name]);

  return (
    <Column gap="sm">
      <TextField
        ref={inputRef}
        icon={MapPin}
        label={t("route.form.areas")}
        placeholder={t("route.form.areaPlaceholder")}
        error={problem}
        value={text}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={addTypedTags}
        trailing={
          text ? (
            <IconButton
              variant="plain"
              icon={Plus}
              label={t("route.form.addArea")}
              onPress={addTypedTags}
            />
          ) : null
        }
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
