main > h2 {
  margin: 20px 0 2px;
}

main > :is(header, hr) + h2 {
  margin-top: 0;
}

.text {
  margin: 4px 0 10px;
  color: var(--muted-text);
  font-size: 1.0625rem;
  white-space: pre-line;
  text-wrap: pretty;
}

header + .text {
  margin-top: -18px;
  text-wrap: balance;
}

h2 + .text {
  margin-top: -6px;
}

hr {
  width: 56px;
  margin: 18px auto;
  border: 0;
  border-top: 2px solid var(--hairline);
}

.button {
  display: grid;
  place-content: center;
  min-height: 56px;
  padding: 12px 24px;
  border: 1.5px solid transparent;
  border-radius: var(--button-radius);
  background: var(--button);
  color: var(--button-label);
  font-weight: 600;
  line-height: 1.3;
  text-wrap: balance;
}

.style-outline .button {
  border-color: var(--button);
  background: transparent;
  color: var(--text);
}

.style-soft .button {
  border-color: var(--button-tint);
  background: var(--button-tint);
  color: var(--text);
}

.social {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px;
  margin: 6px 0;
  list-style: none;
}

.text + .social {
  margin-top: -10px;
}

.social a {
  display: grid;
  place-content: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
}

.social svg {
  width: 25px;
  height: 25px;
}

.panel {
  position: relative;
  margin: 6px 0;
  border-radius: var(--panel-radius);
  background: var(--surface);
}

.panel + .panel {
  margin-top: 0;
}

figure :is(a, img, iframe, video) {
  display: block;
  width: 100%;
  height: auto;
  border: 0;
  border-radius: inherit;
}

.contact {
  padding: 22px 20px 20px;
  text-align: start;
}

.contact p {
  margin-top: 2px;
  color: var(--muted-text);
  font-size: 0.9375rem;
}

.contact address {
  margin: 12px 0;
  font-style: normal;
}

.contact address > * {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 46px;
  padding: 8px 0;
  border-top: 1px solid var(--hairline);
}

.contact svg {
  width: 17px;
  height: 17px;
  color: var(--muted-text);
}

.contact .button {
  text-align: center;
}

@media (hover: hover) {
  main .button:hover {
    transform: translateY(-2px);
    background: var(--button);
    color: var(--button-label);
  }

  .social a:hover {
    background: var(--hairline);
  }

  address a:hover {
    text-decoration: underline;
  }
}

main a:any-link:active {
  transform: scale(0.98);
  opacity: 0.85;
}
