import { setAppState } from "@dev/testing/app-state";
import NetInfo from "@react-native-community/netinfo";
import { phoneConnectivity } from "@/services/connectivity/phone-connectivity";

it("reads the connection again when the app returns to the foreground", async () => {
  const unsubscribe = phoneConnectivity.subscribe(jest.fn());

  await setAppState("active");
  unsubscribe();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
