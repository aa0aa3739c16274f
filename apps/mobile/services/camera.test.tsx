import { fireEvent, render, screen } from "@testing-library/react-native"
import { CameraView } from "expo-camera"

import { camera } from "./camera"

test.each([
  ["Android", { raw: "WIFI:T:WPA;S:a;P:b;;", data: "a b" }],
  ["iOS", { data: "WIFI:T:WPA;S:a;P:b;;" }],
])("the viewfinder reports the exact text of a scan on %s", (_, result) => {
  const onScan = jest.fn()
  render(<camera.Viewfinder isTorchOn={false} onScan={onScan} onError={jest.fn()} />)
  fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", result)

  expect(onScan).toHaveBeenCalledWith("WIFI:T:WPA;S:a;P:b;;")
})
