import { openSignedIn } from "@dev/testing/account-screen";
import { fakeApi } from "@dev/testing/data-layer";
import { USER_ID } from "@dev/testing/factories";
import { replyWithError } from "@dev/testing/fake-api";
import { pressControl } from "@dev/testing/interactions";
import { screen } from "@testing-library/react-native";
import { getUserId } from "@/lib/auth/session-store";
import { getServices } from "@/services/provider";

const deleteAccount = async () => {
  await pressControl("Delete my account");
  await pressControl("Delete for good");
};

it("deletes the murals by default, and signs out", async () => {
  fakeApi.on("DELETE /me", {});
  await openSignedIn("/settings/delete-account");

  await deleteAccount();

  expect(fakeApi.getRequests("DELETE /me")[0]?.query).toEqual({ murals: "delete" });
  expect(getUserId()).toBeNull();
});

it("stays signed in when the request fails", async () => {
  fakeApi.on("DELETE /me", replyWithError(500, "server_error"));
  await openSignedIn("/settings/delete-account");

  await deleteAccount();

  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(getUserId()).toBe(USER_ID);
});

it("offers the data archive before the deletion", async () => {
  await openSignedIn("/settings/delete-account");

  await pressControl(/Download my data/);

  expect(getServices().shareSheet.shareRemoteFile).toHaveBeenCalledTimes(1);
});
