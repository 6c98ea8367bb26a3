import { signIn } from "@dev/testing/data-layer";
import { cancelGuestPrompt, requireAccount } from "@/lib/auth/guest-prompt";

describe("requireAccount", () => {
  it("completes a guest's action after sign-in", async () => {
    const action = jest.fn();
    requireAccount(action);
    expect(action).not.toHaveBeenCalled();

    await signIn();

    expect(action).toHaveBeenCalledTimes(1);
  });

  it("drops the action when the guest dismisses the sheet", async () => {
    const action = jest.fn();
    requireAccount(action);
    cancelGuestPrompt();

    await signIn();

    expect(action).not.toHaveBeenCalled();
  });
});
