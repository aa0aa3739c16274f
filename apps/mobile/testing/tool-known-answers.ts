import type { FieldValues } from "@/lib/tools/fields"
import type { ToolId } from "@/lib/tools/registry"
import { SAMPLE_PHOTO } from "@/lib/tools/sample-photo"

const MATCH = "They match\nThe hash was made from this password."

/** Each row is a tool, its input, and the text that Copy gives. */
export const KNOWN_ANSWERS: [ToolId, FieldValues, string][] = [
  // RFC 4648, sections 5 and 10.
  ["base64", { text: "f" }, "Zg=="],
  ["base64", { text: "fo" }, "Zm8="],
  ["base64", { text: "foobar" }, "Zm9vYmFy"],
  ["base64", { text: "??>???a", isUrlSafe: true }, "Pz8-Pz8_YQ"],
  ["base64", { mode: "decode", text: "Pz8-\nPz8_YQ" }, "??>???a"],
  ["hex", { text: "foobar" }, "666f6f626172"],
  ["hex", { mode: "decode", text: "666F6F626172" }, "foobar"],
  ["hex", { mode: "decode", text: "0x68, 0x69" }, "hi"],
  // RFC 3629.
  ["base64", { text: "é🙂" }, "w6nwn5mC"],
  ["base64", { mode: "decode", text: "w6nwn5mC" }, "é🙂"],
  ["hex", { text: "é🙂" }, "c3a9f09f9982"],
  ["hex", { mode: "decode", text: "c3a9f09f9982" }, "é🙂"],
  ["hex", { text: "日本語", hasSpaces: true }, "e6 97 a5 e6 9c ac e8 aa 9e"],
  ["binary", { text: "Aé" }, "01000001 11000011 10101001"],
  ["binary", { mode: "decode", text: "1101000 1101001" }, "hi"],
  // RFC 1321, appendix A.5.
  ["md5", { text: "abc" }, "900150983cd24fb0d6963f7d28e17f72"],
  ["md5", { text: "message digest" }, "f96b697d7cb7938d525a2f31aaf161d0"],
  ["md5", { text: "1234567890".repeat(8) }, "57edf4a22be3c955ac49da2e2107b67a"],
  // RFC 3986, sections 2.2 to 2.5.
  ["url-encoder", { text: "À ア" }, "%C3%80%20%E3%82%A2"],
  ["url-encoder", { text: "!'()*-._~" }, "%21%27%28%29%2A-._~"],
  ["url-encoder", { text: "http://a/b c?d=é", keepsDelimiters: true }, "http://a/b%20c?d=%C3%A9"],
  ["url-decoder", { text: "%C3%80+%2525" }, "À+%25"],
  ["url-decoder", { text: "a+b%2B", isPlusSpace: true }, "a b+"],
  // The HTML standard's character references.
  ["html-entities", { text: '<a b="é">&' }, "&lt;a b=&quot;é&quot;&gt;&amp;"],
  ["html-entities", { text: "é🙂", escapesNonAscii: true }, "&eacute;&#128578;"],
  ["html-entities", { mode: "decode", text: "&notin; &notit; &#x80;" }, "∉ ¬it; €"],
  // RFC 3492, section 7.1, and UTS #46.
  ["idn", { text: "他们为什么不说中文" }, "xn--ihqwcrb4cv8a8dqg056pqjye"],
  ["idn", { text: "faß.de" }, "xn--fa-hia.de"],
  ["idn", { text: "https://Bücher.example/a" }, "xn--bcher-kva.example"],
  ["idn", { text: "xn--bcher-kva.example" }, "bücher.example"],
  // RFC 2397.
  ["base64-image", { image: SAMPLE_PHOTO }, SAMPLE_PHOTO.uri],
  ["base64-image", { mode: "decode", text: "R0lGODdh" }, "data:image/gif;base64,R0lGODdh"],
  // CSS Color 4 for HEX, RGB, HSL and HWB, and WCAG 2 for the contrast.
  [
    "color",
    { text: "rebeccapurple" },
    "HEX: #663399\nRGB: rgb(102, 51, 153)\nHSL: hsl(270, 50%, 40%)\nHWB: hwb(270 20% 40%)\nLCH: lch(32.39% 61.25 308.86)\nCMYK: device-cmyk(33% 67% 0% 40%)\nName: rebeccapurple\n\nContrast\nOn white: 8.4:1\nOn black: 2.49:1",
  ],
  // Unicode's SpecialCasing.txt for "ß" and the final sigma.
  ["case", { text: "straße", textCase: "upper" }, "STRASSE"],
  ["case", { text: "ΟΔΟΣ", textCase: "lower" }, "οδος"],
  ["case", { text: "it’s ÉTÉ, ok", textCase: "title" }, "It’s Été, Ok"],
  ["case", { text: "HI. “ÉTÉ” AT A.ORG", textCase: "sentence" }, "Hi. “Été” at a.org"],
  ["case", { text: "XMLHttp request\nuser_id", textCase: "camel" }, "xmlHttpRequest\nuserId"],
  ["case", { text: "été-chaud", textCase: "pascal" }, "ÉtéChaud"],
  ["case", { text: "हिन्दी भाषा", textCase: "snake" }, "हिन्दी_भाषा"],
  ["case", { text: "clickLimit", textCase: "kebab" }, "click-limit"],
  ["case", { text: "click limit", textCase: "constant" }, "CLICK_LIMIT"],
  // A test vector of Openwall's crypt_blowfish.
  [
    "bcrypt",
    {
      mode: "verify",
      password: "U*U",
      hash: "$2a$05$CCCCCCCCCCCCCCCCCCCCC.E5YPO9kmyuRGyh0XouQYb4YMJKvyOeW",
    },
    MATCH,
  ],
  ["slug", { text: "Crème brûlée: tips & tricks/2" }, "creme-brulee-tips-and-tricks-2"],
  ["slug", { text: "Чай 茶 🙂", separator: "_" }, "chaj_茶"],
  // RFC 6068, sections 6.1 and 6.3.
  [
    "mailto",
    { to: "infobot@example.com", body: "send current-issue\nsend index" },
    "mailto:infobot@example.com?body=send%20current-issue%0D%0Asend%20index",
  ],
  ["mailto", { to: "gorby%kremvax@example.com" }, "mailto:gorby%25kremvax@example.com"],
  [
    "mailto",
    { to: "a@example.org, b@example.org", cc: "c@example.org", subject: "café" },
    "mailto:a@example.org,b@example.org?cc=c@example.org&subject=caf%C3%A9",
  ],
  [
    "utm",
    { url: "example.org/?f[0]=a&utm_medium=x#top", source: "my mail" },
    "https://example.org/?f[0]=a&utm_medium=x&utm_source=my%20mail#top",
  ],
  ["whatsapp", { phone: "+49 151 000-0000" }, "https://wa.me/491510000000"],
  [
    "whatsapp",
    { phone: "0049 (0)151 0000000", message: "Hi 🙂" },
    "https://wa.me/491510000000?text=Hi%20%F0%9F%99%82",
  ],
  [
    "video-timestamp",
    { url: "youtube.com/watch?v=aqz-KE-bpKQ&t=5", time: "1:02:03" },
    "https://youtu.be/aqz-KE-bpKQ?t=3723",
  ],
  ["video-timestamp", { url: "vimeo.com/12/ab", time: "1m 30s" }, "https://vimeo.com/12/ab#t=90s"],
  [
    "video-timestamp",
    { url: "www.twitch.tv/videos/1", time: "3723" },
    "https://www.twitch.tv/videos/1?t=1h2m3s",
  ],
  // RFC 8259, section 6, allows numbers beyond a double's precision.
  ["json", { text: '{"id":9007199254740993}' }, '{\n  "id": 9007199254740993\n}'],
  [
    "json",
    { text: "[[],{ },[1E400]]", indentation: "tab" },
    "[\n\t[],\n\t{},\n\t[\n\t\t1E400\n\t]\n]",
  ],
  [
    "json",
    { text: '{ "a" : [ 1.0, "\\u00e9 " ] }', indentation: "none" },
    '{"a":[1.0,"\\u00e9 "]}',
  ],
  // CommonMark's examples, and GFM's strikethrough.
  ["markdown", { text: "# foo *bar* \\*baz\\*" }, "<h1>foo <em>bar</em> *baz*</h1>\n"],
  ["markdown", { text: "~~Hi~~ Hello, world!" }, "<p><del>Hi</del> Hello, world!</p>\n"],
  [
    "css-minifier",
    { text: ".a {\n  color: red;\n  & .b :hover { top: calc(1px + 2px) !important; }\n}" },
    ".a{color:red;& .b :hover{top:calc(1px + 2px)!important}}",
  ],
  [
    "css-minifier",
    { text: "/* x */ @media (width >= 600px) { a , b { font: 1em  a, b } }" },
    "@media (width >= 600px){a,b{font:1em a,b}}",
  ],
  [
    "css-minifier",
    { text: '@layer a, b; a { content: "a,  /* b */"; --x: ; --y: a  b }' },
    '@layer a,b;a{content:"a,  /* b */";--x: ;--y:a  b }',
  ],
  [
    "html-minifier",
    { text: "<div>\n <!-- x -->\n <pre>a\n  <b>b </b></pre>\n</div>" },
    "<div><pre>a\n  <b>b </b></pre></div>",
  ],
  [
    "html-minifier",
    { text: '<p title="a  b">\n <x-a>a</x-a>\n <i>b\u00a0 &lt;</i><br>\n c</b>  d\n</p>' },
    '<p title="a  b"><x-a>a</x-a> <i>b\u00a0 &lt;</i><br>c</b>  d\n</p>',
  ],
  [
    "html-minifier",
    { text: "<!DOCTYPE html>\n<head>\n <title>A</title>\n <script>// a\nb()</script>\n</head>" },
    "<!DOCTYPE html><head><title>A</title><script>// a\nb()</script></head>",
  ],
  [
    "js-minifier",
    { text: "function add(first, second) {\n  // x\n  return first?.é + second\n}" },
    "function add(n,d){return n?.é+d}",
  ],
  ["sql", { text: "select a from t where b = 'é'" }, "SELECT\n  a\nFROM\n  t\nWHERE\n  b = 'é'"],
  ["sql", { text: "select `a`", dialect: "mysql" }, "SELECT\n  `a`"],
  // UAX #29: the family, the flag and the decomposed "é" are one grapheme each.
  [
    "character-counter",
    { text: "👩‍👩‍👧 🇩🇪 e\u0301\n\n日本" },
    "Characters: 9\nWithout spaces: 5\nWords: 3\nLines: 3\nParagraphs: 2\nUTF-8 bytes: 39\nReading time: 1 min",
  ],
  ["duplicate-lines", { text: "b\r\né\nb \ne\u0301\nB\n" }, "b\né\nB"],
  ["duplicate-lines", { text: "b\nB\nb ", ignoresCase: true, ignoresPadding: false }, "b\nb "],
  // RFC 3986, section 3.
  [
    "url-parser",
    { text: "foo://example.com:8042/over/there?name=ferret#nose" },
    "Scheme: foo\nHost: example.com\nPort: 8042\nPath: /over/there\nQuery: name=ferret\nFragment: nose\n\nParameters\nname: ferret",
  ],
  [
    "url-parser",
    { text: "bücher.example/ü" },
    "Scheme: https\nHost: xn--bcher-kva.example\nUnicode host: bücher.example\nPath: /%C3%BC",
  ],
  [
    "user-agent",
    { text: "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:128.0) Gecko/20100101 Firefox/128.0" },
    "Browser: Firefox 128.0\nEngine: Gecko 20100101\nSystem: Windows 10\nType: Desktop",
  ],
  [
    "exif",
    { image: SAMPLE_PHOTO },
    "Photo\nTaken: 2026-05-17 18:42:10\nDimensions: 192 × 128\nFile size: 2.1 KB\n\nCamera\nMake: Waypost\nModel: Sample camera\nExposure: 1/250 s\nAperture: f/1.8\nISO: 100\nFocal length: 26 mm\n\nLocation\nCoordinates: 46.550000, -121.750000",
  ],
]
