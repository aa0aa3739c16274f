import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { render, screen, userEvent } from "@testing-library/react-native"
import { Platform } from "react-native"

import { DateTimePicker } from "./date-time-picker"

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

const chooseDate = {
  async ios(date) {
    NativePicker.mock.lastCall[0].onValueChange({}, date)
  },
  async android(date) {
    await userEvent.press(screen.getByRole("button"))
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date("2027-07-01T00:00Z"))
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date)
  },
}

test("the chosen date and time are reported once", async () => {
  const onChange = jest.fn()
  const date = new Date("2027-07-01T18:30Z")
  render(<DateTimePicker label="Start" value={new Date(0)} onChange={onChange} />)
  await chooseDate[Platform.OS](date)

  expect(onChange.mock.calls).toEqual([[date]])
})
