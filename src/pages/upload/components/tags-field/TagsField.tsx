import Hash from "lucide-react-native/icons/hash";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useTagsField } from "@/pages/upload/components/tags-field/useTagsField";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { TextField } from "@/shared/ui/text-field/TextField";

export const TagsField = () => {
  const { t } = useTranslation();
  const { tags, text, inputRef, error, suggestions, changeText, addTags, removeTag } =
    useTagsField();
  const addTypedTags = () => addTags(text);

  return (
    <Column gap="sm">
      <TextField
        ref={inputRef}
        icon={Hash}
        label={t("upload.details.tags")}
        placeholder={t("upload.details.tagsPlaceholder")}
        hint={tags.length === 0 ? t("upload.details.tagsHint") : undefined}
        error={error}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior={text ? "submit" : "blurAndSubmit"}
        onChangeText={changeText}
        onSubmitEditing={addTypedTags}
        trailing={
          text ? (
            <IconButton
              variant="plain"
              icon={Plus}
              label={t("upload.details.addTag")}
              onPress={addTypedTags}
            />
          ) : null
        }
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
