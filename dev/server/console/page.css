:root {
  color-scheme: light dark;
  --page: light-dark(#f0f2f5, #0f0f10);
  --card: light-dark(#ffffff, #1c1c1e);
  --line: light-dark(#dde1e7, #36363b);
  --ink: light-dark(#111827, #fafafa);
  --muted: light-dark(#5b6472, #a1a8b3);
  --accent: #f7a737;
}
body {
  margin: 0 auto;
  max-width: 1160px;
  padding: 24px;
  background: var(--page);
  color: var(--ink);
  font:
    15px/1.45 system-ui,
    sans-serif;
}
h1 {
  margin: 0;
  font-size: 26px;
}
h2 {
  margin: 0 0 8px;
  font-size: 17px;
}
p {
  margin: 4px 0 16px;
  color: var(--muted);
}
main {
  columns: 440px;
  column-gap: 16px;
}
section {
  margin-bottom: 16px;
  padding: 18px 20px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
td {
  padding: 8px 12px 8px 0;
  border-top: 1px solid var(--line);
  vertical-align: top;
}
tbody:empty::after {
  color: var(--muted);
  content: 'Nothing yet.';
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
label {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 6px;
}
input,
button {
  margin: 0;
  accent-color: var(--accent);
  font: inherit;
}
button,
input[type='datetime-local'] {
  box-sizing: border-box;
  height: 44px;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
}
button {
  cursor: pointer;
  font-weight: 600;
}
button[type='submit'] {
  border-color: transparent;
  background: var(--accent);
  color: #111827;
}
output {
  color: var(--muted);
}
