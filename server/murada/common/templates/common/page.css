:root {
  --background: #0e0e0f;
  --surface: #19191b;
  --text-primary: #f2f0ea;
  --text-secondary: #b4b1a8;
  --text-tertiary: #928f87;
  --border: #3a3a3e;
  --accent: #ff5b1f;
  --accent-text: #ff5b1f;
  --route-text: #d4f25a;
  --on-accent: #0e0e0f;
  --display-font: Archivo, "Helvetica Neue", Roboto, Arial, sans-serif;
  --mono-font: "Space Mono", ui-monospace, Menlo, Consolas, monospace;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #faf9f6;
    --surface: #ffffff;
    --text-primary: #17171a;
    --text-secondary: #55524b;
    --text-tertiary: #6b6861;
    --border: #d8d5cd;
    --accent-text: #b83700;
    --route-text: #476100;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 1rem;
  background: var(--background);
  color: var(--text-secondary);
  font: 1rem / 1.5 "Hanken Grotesk", system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
  padding-bottom: 3rem;
}

header,
h1,
h2,
.button {
  color: var(--text-primary);
  font-family: var(--display-font);
  font-weight: 900;
  line-height: 1.05;
  text-transform: uppercase;
}

header {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  padding: 1rem 0;
  font-size: 1.25rem;
}

header svg {
  width: 2rem;
  fill: var(--accent);
}

h1 {
  margin: 1.5rem 0 1rem;
  font-size: clamp(1.75rem, 9vw, 2.5rem);
}

h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1.125rem;
}

a {
  color: var(--accent-text);
}

.button {
  display: block;
  padding: 1rem;
  border-radius: 2px;
  background: var(--accent);
  color: var(--on-accent);
  text-align: center;
  text-decoration: none;
}

.note {
  color: var(--text-tertiary);
}

.label,
footer {
  color: var(--text-tertiary);
  font: 0.75rem / 1.5 var(--mono-font);
  text-transform: uppercase;
}

footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
  border-top: 1.5px solid var(--border);
}

footer a {
  padding: 0.875rem 0;
  color: inherit;
}
