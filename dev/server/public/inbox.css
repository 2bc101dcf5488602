:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #1e1e21);
  --secondary-text: light-dark(#5f6470, #a5a8b0);
}
body {
  margin: 0;
  background: light-dark(#f6f6f8, #111113);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  padding: 24px;
  border-radius: 0 0 24px 24px;
  background: #d24400;
  color: #fff;
}
h1,
p {
  margin: 0;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 0 24px;
  padding: 8px 24px 24px;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
}
li strong {
  font-size: 18px;
}
small,
ul:empty::before {
  color: var(--secondary-text);
}
ul:empty::before {
  content: attr(data-empty-text);
}
#jobs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  color: light-dark(#b93a00, #ff9a52);
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
}
