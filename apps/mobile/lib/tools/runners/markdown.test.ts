import { convertMarkdown } from "./markdown"

test.each(["<script>", "<LINK rel=preconnect>", "<meta http-equiv=refresh>", "<iframe src=a>"])(
  "the preview shows %s as text",
  (text) => {
    expect(convertMarkdown({ text }).blocks).toEqual([
      { kind: "html", previewHtml: text.replace("<", "&lt;") },
    ])
  },
)
