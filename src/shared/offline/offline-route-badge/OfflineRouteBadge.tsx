import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { useOfflineRoute } from "@/shared/offline/useOfflineRoute";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const appearances = {
  storing: { icon: CloudDownload, color: "textTertiary" },
  ready: { icon: CircleCheck, color: "routeText" },
  without_map: { icon: CircleCheck, color: "textSecondary" },
  unavailable: { icon: CloudOff, color: "textTertiary" },
} as const;

/** Stores `route` for offline use while it is mounted, and says how far that has got. */
export const OfflineRouteBadge = ({ route }: { route: RouteDetail }) => {
  const { t } = useTranslation();
  const status = useOfflineRoute(route);
  const { icon, color } = appearances[status];

  return (
    <Row gap="xs" aria-live="polite">
      <Icon icon={icon} size="xs" color={color} />
      <Text variant="mono" color={color} style={{ flexShrink: 1 }}>
        {t(`offline.route.${status}`)}
      </Text>
    </Row>
  );
};
