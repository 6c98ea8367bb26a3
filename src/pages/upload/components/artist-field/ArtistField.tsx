import SprayCan from "lucide-react-native/icons/spray-can";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import type { UserSummary } from "@/lib/api/generated/types.gen";
import { useMe } from "@/lib/auth/useMe";
import { useArtistSuggestions } from "@/pages/upload/components/artist-field/useArtistSuggestions";
import { MURAL_LIMITS } from "@/pages/upload/form/mural-form";
import { useMuralForm, useMuralValue } from "@/pages/upload/hooks/useMuralForm";
import { UserRow } from "@/shared/cards/user-row/UserRow";
import { Chip } from "@/shared/ui/chip/Chip";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";

/** Links an artist's account, chosen or typed as @handle, or keeps the typed text as the credit. */
export const ArtistField = () => {
  const { t } = useTranslation();
  const { control, setValue } = useMuralForm();
  const artist = useMuralValue("artist");
  const artistName = useMuralValue("artistName");
  const { data: me } = useMe();
  const [searchText, setSearchText] = useState("");
  const { artists, names } = useArtistSuggestions(searchText);

  const setCredit = (user: UserSummary | null, name = "") => {
    setValue("artist", user);
    setValue("artistName", name);
    setSearchText("");
    Keyboard.dismiss();
  };

  const linkTypedHandle = () => {
    const text = searchText.trim().toLowerCase();
    const user = artists.find(({ handle }) => text === `@${handle.toLowerCase()}`);
    if (user) setValue("artist", user);
  };

  if (artist) {
    const label = t("upload.details.unlinkArtist", { name: artist.display_name });
    return (
      <Field label={t("common.artist")}>
        <UserRow
          user={artist}
          trailing={
            <IconButton variant="plain" icon={X} label={label} onPress={() => setCredit(null)} />
          }
          style={styles.linkedArtist}
        />
      </Field>
    );
  }

  const canCreditSelf = me?.is_artist && artistName === "";
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="artistName"
        label={t("common.artist")}
        placeholder={t("upload.details.artistPlaceholder")}
        hint={artistName ? undefined : t("upload.details.artistHint")}
        maxLength={MURAL_LIMITS.artistNameLength}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setSearchText}
        onBlur={linkTypedHandle}
      />
      {artists.map((user) => (
        <UserRow
          key={user.id}
          user={user}
          onPress={() => setCredit(user)}
          style={styles.suggestion}
        />
      ))}
      {(canCreditSelf || names.length > 0) && (
        <Row shouldWrap>
          {canCreditSelf && (
            <Chip
              icon={SprayCan}
              label={t("upload.details.ownWork")}
              onPress={() => setCredit(me)}
            />
          )}
          {names.map((name) => (
            <Chip key={name} label={name} onPress={() => setCredit(null, name)} />
          ))}
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  linkedArtist: { paddingHorizontal: 0, paddingVertical: 2 },
  suggestion: { paddingHorizontal: 0, paddingVertical: 0 },
});
