import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { showDialog } from "@/shared/ui/dialog/dialog-store";
import { Icon } from "@/shared/ui/icon/Icon";
import { ListRow } from "@/shared/ui/list-row/ListRow";

export type MenuAction = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Marks the current value in a menu of choices. */
  isSelected?: boolean;
  onPress: () => unknown;
};

type ActionMenu = { title?: string; actions: (MenuAction | false | null | undefined)[] };

/** Lists `actions` in a sheet, skipping falsy entries, and runs the one that the user chooses. */
export const showActionMenu = async ({ title, actions }: ActionMenu): Promise<void> => {
  const visibleActions = actions.filter((action) => !!action);
  const chosenAction = await showDialog<MenuAction>(title, (close) => (
    <View>
      {visibleActions.map((action, index) => (
        <ListRow
          key={action.label}
          label={action.label}
          description={action.description}
          icon={action.icon}
          color={action.isDestructive ? "error" : undefined}
          isSelected={action.isSelected}
          trailing={action.isSelected ? <Icon icon={Check} color="accentText" /> : null}
          onPress={() => close(action)}
          style={index === visibleActions.length - 1 && { borderBottomWidth: 0 }}
        />
      ))}
    </View>
  ));
  await chosenAction?.onPress();
};
