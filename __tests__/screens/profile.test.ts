import { File } from "expo-file-system";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Alert } from "react-native";

import {
  advanceTime,
  CREDENTIALS,
  expectText,
  launchApp,
  pressButtons,
  setOnline,
  typeText,
} from "./support/app";
import { pressAlertButton } from "./support/navigation";

test("the export reaches the share sheet as a file", async () => {
  await launchApp("/profile");
  await pressButtons("Export my data");
  const [fileUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(fileUri).text()).toContain(CREDENTIALS.email);
});

test("an offline export says what it lacks before it makes the file", async () => {
  await launchApp("/profile");
  await setOnline(false);
  await advanceTime(300_000);
  jest.mocked(shareAsync).mockClear();
  await pressButtons("Export my data");
  expect(jest.mocked(Alert.alert).mock.lastCall[1]).toContain("the last sync, 5 minutes ago");
  expect(shareAsync).not.toHaveBeenCalled();

  await pressAlertButton("Export only part of your data?", "Export anyway");
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("Sync now renews the time of the last sync", async () => {
  const { services } = await launchApp("/profile");
  await advanceTime(60_000);
  // renderRouter resets the fake timers, and with them the minute timer.
  act(() => services.auth.store.getState().userServices.minuteStore.setState(Date.now()));
  expectText("Last synced 1 minute ago");
  await pressButtons("Sync now");
  expectText("Last synced just now");
});

test("the zone list shows each zone's local time", async () => {
  await launchApp("/time-zone");
  await typeText("City or country", "Kyoto");
  expectText("18:00");
});

test("deleting the account deletes the exported file", async () => {
  await launchApp("/profile");
  await pressButtons("Export my data", "Delete account");
  await typeText("Type DELETE to confirm", "DELETE");
  await pressButtons("Delete my account");
  const [fileUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(fileUri).exists).toBe(false);
});

test("a row's layout may arrive after a filter has removed the row", async () => {
  await launchApp("/time-zone");
  const lateRow = screen.UNSAFE_getAllByProps({ index: 1 }).find(({ props }) => props.onLayout);
  const reportLayout = lateRow.props.onLayout;
  fireEvent.changeText(screen.getByLabelText("City or country"), "osaka");

  act(() => reportLayout({ nativeEvent: { layout: { width: 358, height: 60 } } }));
  await advanceTime();
  expectText("Tokyo");
});
