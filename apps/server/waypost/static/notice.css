@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url("fonts/inter.woff2") format("woff2");
}

:root {
  --background: #f5f5f6;
  --card: #ffffff;
  --border: #e6e6e9;
  --foreground: #141416;
  --muted-foreground: #67676f;
  --primary: #141416;
  --primary-foreground: #ffffff;
  --accent: #3451f5;
  --warning: #9a5b00;
  --destructive: #c62828;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --card: #1c1c1e;
    --border: #2c2c30;
    --foreground: #fafafa;
    --muted-foreground: #9c9ca4;
    --primary: #f5f5f5;
    --primary-foreground: #141416;
    --accent: #8fa2ff;
    --warning: #fbbf24;
    --destructive: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
}

.card {
  width: 100%;
  max-width: 400px;
  padding: 32px 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  text-align: center;
}

.icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin: 0 auto 20px;
  border-radius: 16px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--accent);
}

.icon-warning,
.icon-scheduled {
  color: var(--warning);
}

.icon-expired,
.icon-error {
  color: var(--destructive);
}

h1 {
  margin-bottom: 8px;
  font-size: 1.375rem;
  font-weight: 650;
  letter-spacing: -0.02em;
}

p,
label,
footer {
  color: var(--muted-foreground);
}

form {
  display: grid;
  gap: 6px;
  margin-top: 20px;
  text-align: start;
}

label,
.error,
footer {
  font-size: 0.8125rem;
  font-weight: 500;
}

.error {
  color: var(--destructive);
}

input,
button {
  width: 100%;
  min-height: 52px;
  font: inherit;
}

input {
  padding: 0 14px;
  border: 1px solid var(--muted-foreground);
  border-radius: 12px;
  background: transparent;
  color: inherit;
}

input[aria-invalid] {
  border-color: var(--destructive);
  outline-color: var(--destructive);
}

button {
  margin-top: 10px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--primary-foreground);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

button:focus-visible {
  outline-offset: 2px;
}

footer {
  display: flex;
  align-items: center;
  gap: 8px;
}
