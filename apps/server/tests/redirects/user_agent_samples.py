"""User-Agent headers in the form that real clients send."""

_IPHONE = (
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 "
    "(KHTML, like Gecko) "
)
_ANDROID = "Mozilla/5.0 (Linux; Android {}) AppleWebKit/537.36 (KHTML, like Gecko) "
_ANDROID_WEB_VIEW = (
    _ANDROID.format("14; SM-S918B Build/UP1A.231005.007; wv")
    + "Version/4.0 Chrome/137.0.7151.115 Mobile Safari/537.36 "
)

IPHONE_SAFARI = _IPHONE + "Version/18.5 Mobile/15E148 Safari/604.1"
ANDROID_CHROME = _ANDROID.format("10; K") + "Chrome/140.0.0.0 Mobile Safari/537.36"
ANDROID_TABLET_CHROME = _ANDROID.format("10; K") + "Chrome/140.0.0.0 Safari/537.36"
IPAD_CHROME = (
    "Mozilla/5.0 (iPad; CPU OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) "
    "CriOS/137.0.7151.107 Mobile/15E148 Safari/604.1"
)
IPAD_SAFARI = (
    "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) "
    "Version/18.5 Safari/605.1.15"
)

PHONE_BROWSERS = {
    "Safari": IPHONE_SAFARI,
    "Chrome": ANDROID_CHROME,
    "Chrome on a Cubot phone": _ANDROID.format("12; CUBOT KINGKONG 7")
    + "Chrome/120.0.0.0 Mobile Safari/537.36",
    "DuckDuckGo": _IPHONE + "Version/18.5 Mobile/15E148 DuckDuckGo/7 Safari/605.1.15",
    "Yandex Browser": _ANDROID.format("14; SM-A546E")
    + "Chrome/128.0.6613.194 YaBrowser/24.10.5.194.00 SA/3 Mobile Safari/537.36",
    "Facebook on iOS": _IPHONE
    + "Mobile/22F76 [FBAN/FBIOS;FBAV/520.0.0.38.101;FBBV/756351453;FBDV/iPhone15,2;FBMD/iPhone;"
    "FBSN/iOS;FBSV/18.5;FBSS/3;FBID/phone;FBLC/en_US;FBOP/5;FBRV/0;IABMV/1]",
    "Facebook on Android": _ANDROID_WEB_VIEW + "[FB_IAB/FB4A;FBAV/520.0.0.50.97;IABMV/1;]",
    "Google on iOS": _IPHONE + "GSA/375.1.776343893 Mobile/15E148 Safari/604.1",
    "Instagram on iOS": _IPHONE
    + "Mobile/22F76 Instagram 387.0.0.31.84 (iPhone15,2; iOS 18_5; en_US; en; scale=3.00; "
    "1179x2556; 755757576; IABMV/1)",
    "Instagram on Android": _ANDROID_WEB_VIEW
    + "Instagram 386.0.0.46.84 Android (34/14; 450dpi; 1080x2316; samsung; SM-S918B; dm3q; qcom; "
    "en_GB; 753240125; IABMV/1)",
    "KakaoTalk": _IPHONE + "Mobile/15E148 Safari/604.1 KAKAOTALK/25.5.1 (INAPP)",
    "Line": _IPHONE + "Mobile/15E148 Safari Line/15.9.0",
    "LinkedIn": _IPHONE + "Mobile/15E148 [LinkedInApp]/9.31.2210",
    "Naver": _ANDROID_WEB_VIEW + "NAVER(inapp; search; 2000; 12.10.5)",
    "Pinterest on iOS": _IPHONE + "Mobile/15E148 [Pinterest/iOS]",
    "Pinterest on Android": _ANDROID_WEB_VIEW + "[Pinterest/Android]",
    "Snapchat on iOS": _IPHONE
    + "Version/18.5 Mobile/15E148 Snapchat/13.47.0.44 (like Safari/8621.2.5.10.10, panda)",
    "Telegram on Android": _ANDROID_WEB_VIEW
    + "Telegram-Android/11.12.0 (Samsung SM-S918B; Android 14; SDK 34; HIGH)",
    "Threads": _IPHONE
    + "Mobile/22F76 Barcelona 387.0.0.22.83 (iPhone15,2; iOS 18_5; en_US; en; scale=3.00; "
    "1179x2556; 755757576)",
    "TikTok on iOS": _IPHONE
    + "Mobile/15E148 musical_ly_40.5.0 JsSdk/2.0 NetType/WIFI Channel/App Store ByteLocale/en "
    "Region/US isDarkMode/0 WKWebView/1 RevealType/Dialog BytedanceWebview/d8a21c6",
    "TikTok on Android": _ANDROID_WEB_VIEW
    + "trill_400503 JsSdk/1.0 NetType/WIFI Channel/googleplay AppName/trill app_version/40.5.3 "
    "ByteLocale/en ByteFullLocale/en Region/ID AppId/1180 Spark/1.8.2 BytedanceWebview/d8a21c6",
    "WeChat": _IPHONE + "Mobile/15E148 MicroMessenger/8.0.60(0x18003c32) NetType/WIFI Language/en",
    "WhatsApp on Android": _ANDROID_WEB_VIEW + "[WA4A/2.25.19.80;]",
    "X": _IPHONE + "Mobile/22F76 Twitter for iPhone/11.5",
}

BOTS = {
    "Bluesky": "Mozilla/5.0 (compatible; Bluesky Cardyb/1.1; +mailto:support@bsky.app)",
    "Bluesky with a Chrome token": "Mozilla/5.0 AppleWebKit/537.36 (KHTML, like Gecko; compatible; "
    "Bluesky Cardyb/1.1; +mailto:support@bsky.app) Chrome/W.X.Y.Z Safari/537.36",
    "curl": "curl/8.5.0",
    "Discord": "Mozilla/5.0 (compatible; Discordbot/2.0; +https://discordapp.com)",
    "Facebook": "facebookexternalhit/1.1 (+http://www.facebook.com/externalhit_uatext.php)",
    "Googlebot": _ANDROID.format("6.0.1; Nexus 5X Build/MMB29P")
    + "Chrome/137.0.7151.119 Mobile Safari/537.36 "
    "(compatible; Googlebot/2.1; +http://www.google.com/bot.html)",
    "Google Messages": "Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) "
    "Chrome/56.0.2924.87 Safari/537.36 Google-PageRenderer Google "
    "(+https://developers.google.com/+/web/snippet/)",
    "iMessage": "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_11_1) AppleWebKit/601.2.4 (KHTML, like "
    "Gecko) Version/9.0.1 Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0",
    "LinkedIn": "LinkedInBot/1.0 (compatible; Mozilla/5.0; Apache-HttpClient "
    "+http://www.linkedin.com)",
    "Mastodon": "http.rb/5.2.0 (Mastodon/4.3.8; +https://mastodon.social/)",
    "Pinterest": "Mozilla/5.0 (compatible; Pinterestbot/1.0; +http://www.pinterest.com/bot.html)",
    "Slack": "Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)",
    "Snapchat": "Mozilla/5.0 (compatible; Snap URL Preview Service; bot; snapchat; "
    "https://developers.snap.com/robots)",
    "Teams": "Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5 "
    "skype-url-preview@microsoft.com",
    "Telegram": "TelegramBot (like TwitterBot)",
    "WhatsApp": "WhatsApp/2.23.20.0 A",
    "X": "Twitterbot/1.0",
    "no header": "",
}
