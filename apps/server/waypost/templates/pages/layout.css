* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--bg);
  -webkit-text-size-adjust: 100%;
}

body {
  min-height: 100vh;
  padding: clamp(56px, 9vw, 88px) clamp(16px, 6vw, 24px) 72px;
  background: var(--gradient, var(--bg));
  color: var(--text);
  font: 1rem/1.5 var(--body-font);
  overflow-wrap: anywhere;
  text-align: center;
  -webkit-font-smoothing: antialiased;
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 560px;
  margin: auto;
}

header {
  margin-bottom: 12px;
}

h1,
h2,
.monogram {
  font-family: var(--title-font);
  font-weight: 600;
  letter-spacing: -0.015em;
  text-wrap: balance;
}

h1 {
  margin-top: 18px;
  font-size: calc(clamp(1.875rem, 8.2vw, 2.375rem) * var(--title-scale));
  line-height: 1.15;
}

h2 {
  font-size: calc(1.3125rem * var(--title-scale));
  line-height: 1.25;
}

a {
  color: inherit;
  text-decoration: none;
  -webkit-tap-highlight-color: transparent;
}

a:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 3px;
}

svg {
  flex: none;
  fill: currentColor;
}

.avatar {
  display: block;
  width: 104px;
  height: 104px;
  margin: auto;
  border-radius: 50%;
  object-fit: cover;
}

.monogram {
  background: var(--button);
  color: var(--button-label);
  font-size: calc(38px * var(--title-scale));
  line-height: 104px;
  white-space: nowrap;
}

.shape-square {
  --button-radius: 2px;
  --panel-radius: 2px;
}

.shape-rounded {
  --button-radius: 14px;
  --panel-radius: 16px;
}

.shape-pill {
  --button-radius: 28px;
  --panel-radius: 26px;
}

.style-shadow main {
  gap: 16px;
}

.style-shadow :is(.avatar, .button, .panel) {
  box-shadow: 0 0 0 2px var(--text), 4px 4px 0 2px var(--text);
}

@media (prefers-reduced-motion: no-preference) {
  a {
    transition: transform 0.15s, background-color 0.15s, color 0.15s;
  }
}
