import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { TextField, type TextFieldProps } from "@/shared/ui/text-field/TextField";

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

const MAXIMUM_QUERY_LENGTH = 100;

/** `label` is also the placeholder. */
export const SearchField = (props: SearchFieldProps) => {
  const { t } = useTranslation();

  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAXIMUM_QUERY_LENGTH}
      trailing={
        props.value ? (
          <IconButton
            variant="plain"
            icon={X}
            label={t("common.clear")}
            onPress={() => props.onChangeText("")}
          />
        ) : null
      }
      {...props}
    />
  );
};
