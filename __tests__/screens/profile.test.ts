import { File } from "expo-file-system";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";

import {
  advanceTime,
  CREDENTIALS,
  expectText,
  launchApp,
  pressButtons,
  typeText,
} from "./support/app";

test("the export reaches the share sheet as a file", async () => {
  await launchApp("/profile");
  await pressButtons("Export my data");
  const [fileUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(fileUri).text()).toContain(CREDENTIALS.email);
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
