import BottomSheet from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";
import { goBack } from "@/shared/ui/header/go-back";
import { SheetBackdrop } from "@/shared/ui/sheet/SheetBackdrop";
import { SheetContent, type SheetContentProps } from "@/shared/ui/sheet/SheetContent";
import { useSheetProps } from "@/shared/ui/sheet/useSheetProps";

/** A route shown as a sheet. List its name in `SHEET_ROUTES` of the root layout. */
export const SheetScreen = (props: SheetContentProps) => (
  <View style={styles.screen}>
    <BottomSheet {...useSheetProps()} backdropComponent={SheetBackdrop} onClose={goBack}>
      <SheetContent {...props} onClose={goBack} />
    </BottomSheet>
  </View>
);

const styles = StyleSheet.create({ screen: { flex: 1 } });
