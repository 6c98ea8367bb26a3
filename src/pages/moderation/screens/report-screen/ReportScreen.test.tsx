import { flushTasks } from "@dev/testing/async-utils";
import { fakeApi, setConnection, signIn } from "@dev/testing/data-layer";
import { expectText, openMural, pressButton } from "@dev/testing/mural-screen";
import { renderApp } from "@dev/testing/render";
import { fireEvent, screen } from "@testing-library/react-native";

const openReportSheet = (targetType = "mural") =>
  renderApp(`/report?target_type=${targetType}&target_id=target`);

const chooseReason = async (name: string) =>
  fireEvent.press(await screen.findByRole("radio", { name }));

it("sends the reason and the note on reconnection", async () => {
  await signIn();
  await setConnection({ isOnline: false });
  await openReportSheet();
  await chooseReason("Wrong location");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), " Two streets away ");
  await pressButton("Send report");
  await expectText("Thanks. Your report sends when you’re online.");

  await setConnection({ isOnline: true });
  await flushTasks();

  expect(fakeApi.getRequests("POST /reports").map(({ body }) => body)).toMatchObject([
    {
      target_type: "mural",
      target_id: "target",
      reason: "wrong_location",
      note: "Two streets away",
    },
  ]);
});

it("requires a reason", async () => {
  await signIn();
  await openReportSheet();

  await pressButton("Send report");

  await expectText("Choose a reason.");
});

it("requires a note for another reason", async () => {
  await signIn();
  await openReportSheet("user");
  await chooseReason("Something else");

  await pressButton("Send report");

  await expectText("Say in a few words what is wrong.");
});

it("asks a guest to sign in", async () => {
  await openMural();

  await pressButton("More options");
  await pressButton("Report");

  await expectText("Sign in to report");
});

it("refuses an unknown target type", async () => {
  await openReportSheet("constructor");

  await expectText("Not available");
});
