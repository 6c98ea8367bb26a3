import AtSign from "lucide-react-native/icons/at-sign";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Me } from "@/lib/api/generated/types.gen";
import { AvatarField } from "@/pages/settings/components/avatar-field/AvatarField";
import { HomeCityRow } from "@/pages/settings/components/home-city-row/HomeCityRow";
import { createProfileRules, MAXIMUM_LENGTHS } from "@/pages/settings/form/profile-form";
import { useProfileForm } from "@/pages/settings/hooks/useProfileForm";
import { Button } from "@/shared/ui/button/Button";
import { Field } from "@/shared/ui/field/Field";
import { Footer } from "@/shared/ui/footer/Footer";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { ScrollBody } from "@/shared/ui/scroll-body/ScrollBody";
import { SwitchRow } from "@/shared/ui/switch-row/SwitchRow";

export const ProfileForm = ({ me }: { me: Me }) => {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, formError } = useProfileForm(me);
  const displayName = useWatch({ control, name: "display_name" });
  const rules = createProfileRules(t);

  return (
    <>
      <ScrollBody>
        <Controller
          control={control}
          name="avatarUri"
          render={({ field, fieldState }) => (
            <AvatarField
              name={displayName}
              uri={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="display_name"
          rules={rules.display_name}
          label={t("settings.profile.name")}
          maxLength={MAXIMUM_LENGTHS.display_name}
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormTextField
          control={control}
          name="handle"
          rules={rules.handle}
          label={t("settings.profile.handle")}
          hint={t("settings.profile.handleHint")}
          icon={AtSign}
          maxLength={MAXIMUM_LENGTHS.handle}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="bio"
          label={t("settings.profile.bio")}
          placeholder={t("settings.profile.bioPlaceholder")}
          maxLength={MAXIMUM_LENGTHS.bio}
          multiline
        />
        <View>
          <Controller
            control={control}
            name="is_artist"
            render={({ field }) => (
              <SwitchRow
                label={t("settings.profile.artist")}
                description={t("settings.profile.artistHint")}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="homeCity"
            render={({ field }) => (
              <HomeCityRow cityName={field.value.home_city} onChange={field.onChange} />
            )}
          />
        </View>
      </ScrollBody>
      <Footer>
        <Field error={formError}>
          <Button
            variant="primary"
            label={t("common.save")}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </Field>
      </Footer>
    </>
  );
};
