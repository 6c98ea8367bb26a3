import { useTranslation } from "react-i18next";
import { useUserId } from "@/lib/auth/session-store";
import { useUserFollow } from "@/lib/outbox/toggles";
import { Button, type ButtonProps } from "@/shared/ui/button/Button";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { playHaptic } from "@/shared/ui/haptics/haptics";

type FollowButtonProps = Pick<ButtonProps, "isCompact" | "isFlexible" | "style"> & {
  user: Parameters<typeof useUserFollow>[0];
  /** Fills the button until the viewer follows, where following is the screen's main action. */
  isPrimary?: boolean;
};

/** Follow, Requested or Following. It renders nothing for the signed-in user. */
export const FollowButton = ({ user, isPrimary, ...buttonProps }: FollowButtonProps) => {
  const { t } = useTranslation();
  const { status, toggle } = useUserFollow(user);
  const name = user.display_name;
  if (useUserId() === user.id) return null;

  // Following a private profile again needs a new approval.
  const confirmUnfollow = () =>
    confirmAction({
      title: t("profile.follow.unfollowTitle", { name }),
      message: t("profile.follow.unfollowMessage"),
      confirmLabel: t("offline.actions.unfollow"),
      isDestructive: true,
    });
  const toggleFollow = async () => {
    const needsConfirmation = status === "accepted" && user.profile_public === false;
    if (needsConfirmation && !(await confirmUnfollow())) return;
    playHaptic("selection");
    toggle();
  };

  return (
    <Button
      {...buttonProps}
      variant={isPrimary && status === "none" ? "primary" : "secondary"}
      label={t(`profile.follow.labels.${status}`)}
      aria-label={t(`profile.follow.descriptions.${status}`, { name })}
      onPress={toggleFollow}
    />
  );
};
