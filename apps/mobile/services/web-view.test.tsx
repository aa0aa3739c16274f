import { render, screen } from "@testing-library/react-native"

import { WebView, type WebViewProps } from "./web-view"

jest.mock("react-native-webview", () => ({ WebView: require("react-native").View }))

const PAGE_URL = "https://way.example/app/previews/1"

function renderNativeProps(props: WebViewProps) {
  render(<WebView {...props} />)
  return screen.getByLabelText(props.label).props
}

test("scripts in markup do not run", () => {
  expect(renderNativeProps({ label: "Page", html: "<p>Hi</p>" })).toMatchObject({
    source: { html: "<p>Hi</p>" },
    javaScriptEnabled: false,
  })
})

test.each([
  { url: PAGE_URL, isTopFrame: true },
  { url: "https://player.vimeo.com/video/1", isTopFrame: false },
])("$url loads in the view", (request) => {
  const props = renderNativeProps({ label: "Page", url: PAGE_URL })

  expect(props.onShouldStartLoadWithRequest(request)).toBe(true)
})

test("a pressed link is reported instead of loaded", () => {
  const onLinkPress = jest.fn()
  const props = renderNativeProps({ label: "Page", url: PAGE_URL, onLinkPress })

  expect(props.onShouldStartLoadWithRequest({ url: "https://example.org/" })).toBe(false)
  expect(onLinkPress).toHaveBeenCalledWith("https://example.org/")
})

test("markup scrolls inside a scroll view", () => {
  expect(renderNativeProps({ label: "Page", html: "<p>Hi</p>" }).nestedScrollEnabled).toBe(true)
})
