import Hash from "lucide-react-native/icons/hash";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useTagsField } from "@/pages/upload/components/tags-field/useTagsField";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { TagInput } from "@/shared/ui/tag-input/TagInput";

export const TagsField = () => {
  const { t } = useTranslation();
  const { tags, text, inputRef, error, suggestions, changeText, addTags, removeTag } =
    useTagsField();

  return (
    <Column gap="sm">
      <TagInput
        ref={inputRef}
        icon={Hash}
        label={t("upload.details.tags")}
        placeholder={t("upload.details.tagsPlaceholder")}
        hint={tags.length === 0 ? t("upload.details.tagsHint") : undefined}
        error={error}
        value={text}
        addLabel={t("upload.details.addTag")}
        onChangeText={changeText}
        onAdd={() => addTags(text)}
      />
      <Row shouldWrap>
        {tags.map((name) => (
          <Chip
            key={name}
            isSelected
            isRemovable
            label={`#${name}`}
            aria-label={t("upload.details.removeTag", { name })}
            onPress={() => removeTag(name)}
          />
        ))}
        {suggestions.map((name) => (
          <Chip
            key={name}
            icon={Plus}
            label={name}
            aria-label={t("upload.details.addNamedTag", { name })}
            onPress={() => addTags(name)}
          />
        ))}
      </Row>
    </Column>
  );
};
