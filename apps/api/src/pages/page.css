:root {
  color-scheme: light dark;
  --floor: #f3f4f2;
  --card: #ffffff;
  --fill: #e7e9e6;
  --hairline: #dfe2de;
  --text: #151a18;
  --muted: #5f6763;
  --brand: #0a7d5a;
  --brand-soft: #e6f6ef;
  --on-brand: #ffffff;
  --official: #4b44c4;
  --official-soft: #ebeafc;
  --notice: #855600;
  --notice-soft: #fcf0cf;
}

@media (prefers-color-scheme: dark) {
  :root {
    --floor: #0c0f0e;
    --card: #1a1f1d;
    --fill: #29302d;
    --hairline: #2e3532;
    --text: #f3f5f4;
    --muted: #a0aaa5;
    --brand: #43cf9f;
    --brand-soft: #12352a;
    --on-brand: #05241a;
    --official: #b1adff;
    --official-soft: #26244d;
    --notice: #f3c862;
    --notice-soft: #382c0d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 0 1rem;
  background: var(--floor);
  color: var(--text);
  font:
    1.0625rem / 1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header a {
  display: inline-flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 4rem;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}
header img {
  width: 2rem;
  height: 2rem;
  border-radius: 0.5rem;
}
main,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
}
footer {
  padding: 2rem 0;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 0.8125rem 0.5rem;
}
h1 {
  font-size: clamp(1.75rem, 6vw, 2.125rem);
  line-height: 1.15;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.25rem;
}
a {
  color: var(--brand);
  font-weight: 600;
}

.muted {
  color: var(--muted);
}
.as-typed {
  white-space: pre-line;
}
.cover {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 1rem;
  background: var(--fill);
  object-fit: cover;
  overflow: hidden;
}
.cover svg {
  display: block;
  width: 100%;
  height: 100%;
}

.card {
  padding: 1rem;
  border-radius: 1rem;
  background: var(--card);
}
.rows {
  gap: 0;
  padding-block: 0;
}
.rows > * {
  padding: 0.75rem 0;
}
.rows > * + * {
  border-top: 1px solid var(--hairline);
}
.rows dt {
  font-weight: 600;
}
.rows dd {
  color: var(--muted);
  font-size: 0.9375rem;
}

.tags,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding: 0;
  list-style: none;
}
.tag {
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  background: var(--fill);
  font-size: 0.8125rem;
  font-weight: 600;
}
.tag.brand {
  background: var(--brand-soft);
  color: var(--brand);
}
.tag.official {
  background: var(--official-soft);
  color: var(--official);
}
.tag.notice {
  background: var(--notice-soft);
  color: var(--notice);
}

.button {
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 3.125rem;
  padding: 0.5rem;
  border-radius: 0.875rem;
  background: var(--fill);
  color: var(--text);
  text-align: center;
  text-decoration: none;
}
.button.primary {
  flex-basis: 100%;
  background: var(--brand);
  color: var(--on-brand);
}
.button:active {
  opacity: 0.7;
}
