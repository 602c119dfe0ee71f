:root {
  color-scheme: light dark;
  --page: #f2f2f7;
  --card: #ffffff;
  --text: #111114;
  --muted: #66666d;
  --hairline: #d9d9de;
  --accent: #0062d9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #000000;
    --card: #1c1c1e;
    --text: #ffffff;
    --muted: #a0a0a8;
    --hairline: #38383a;
    --accent: #4da2ff;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.5 Inter,
    system-ui,
    sans-serif;
}

header {
  padding: 72px 24px 24px;
  border-radius: 24px;
  background:
    radial-gradient(circle at 82% 44px, #fff1cc 3px, #ffd47944 4px, transparent 20px),
    radial-gradient(circle at 64% 26px, #fff1cc 2px, #ffd47933 3px, transparent 12px),
    radial-gradient(circle at 92% 84px, #fff1cc 2px, #ffd47933 3px, transparent 12px),
    radial-gradient(circle at 71% 70px, #8fa0d8 1px, transparent 2px),
    radial-gradient(circle at 46% 50px, #8fa0d8 1px, transparent 2px),
    radial-gradient(circle at 28% 24px, #8fa0d8 1px, transparent 2px),
    radial-gradient(circle at 11% 42px, #8fa0d8 1px, transparent 2px),
    linear-gradient(#1a2254, #0b102e);
  color: #ffffff;
}

h1 {
  margin: 0 0 8px;
  font-size: 2.125rem;
  line-height: 1.2;
}

h2 {
  margin: 28px 16px 8px;
  font-size: 1.25rem;
  font-weight: 600;
}

p,
dl,
dd {
  margin: 0;
}

p + p {
  margin-top: 12px;
}

dt {
  font-weight: 600;
}

dd {
  color: var(--muted);
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}

a {
  color: var(--accent);
}

footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
  padding: 16px;
  color: var(--muted);
  font-size: 0.9375rem;
}

footer a {
  padding: 11px 0;
}

.brand {
  color: #fff1cc;
  font-weight: 600;
}

.card {
  padding: 16px;
  border-radius: 24px;
  background: var(--card);
}
