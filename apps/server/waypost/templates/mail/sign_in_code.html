<div style="font-family: -apple-system, 'Segoe UI', Roboto, sans-serif; color: #141416; max-width: 420px; margin: 0 auto; padding: 32px 16px">
  <p style="font-size: 17px; font-weight: 600; color: #3451f5">Waypost</p>
  <p>Enter this code in the app within 10 minutes:</p>
  <p style="font-size: 36px; font-weight: 700; letter-spacing: 6px; margin: 16px 0">{{ code }}</p>
  <p style="font-size: 13px; color: #67676f">If you didn’t ask for it, you can ignore this email.</p>
</div>
