import { Screen } from "@/shared/ui/screen/Screen";
import { NotAvailableState } from "@/shared/ui/states/NotAvailableState";

const NotFoundRoute = () => (
  <Screen>
    <NotAvailableState />
  </Screen>
);

export default NotFoundRoute;
