:root {
  color-scheme: light dark;
  --background: light-dark(#f5f6f8, #111113);
  --surface: light-dark(#fff, #1e1e21);
  --border: light-dark(#dfe2e7, #34343a);
  --secondary-text: light-dark(#5f6470, #a5a8b0);
  --brand: #612fff;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
main {
  max-width: 440px;
  margin: 0 auto;
  padding: 24px 16px;
}
header {
  margin-bottom: 20px;
  text-align: center;
}
header p {
  margin: 14px 0 0;
  color: var(--secondary-text);
}
h1 {
  margin: 0;
  font-size: 36px;
}
h2 {
  margin: 0 0 4px;
  font-size: 16px;
}
.badge {
  padding: 4px 12px;
  border-radius: 12px;
  background: #fff1d1;
  color: #8a5200;
  font-size: 12px;
  font-weight: 700;
}
section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
label {
  display: block;
  flex: 1;
  margin-top: 12px;
  color: var(--secondary-text);
  font-size: 13px;
}
input[readonly],
.choice {
  width: 100%;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  color: CanvasText;
  font: inherit;
  font-size: 16px;
}
input[readonly] {
  margin-top: 4px;
}
.choice {
  display: flex;
  gap: 10px;
  align-items: center;
  accent-color: var(--brand);
}
.choice:has(:checked) {
  border-color: var(--brand);
}
.row {
  display: flex;
  gap: 12px;
}
.wallet {
  display: grid;
  align-content: space-between;
  height: 140px;
  margin-top: 12px;
  padding: 20px;
  border-radius: 14px;
  color: #fff;
}
.wallet strong {
  font-size: 24px;
}
.wallet.dark {
  background: linear-gradient(135deg, #16161a, #45454f);
}
.wallet.blue {
  background: linear-gradient(135deg, #00489c, #1273dd);
}
#message {
  padding: 12px 16px;
  border-radius: 12px;
  background: #fde8e6;
  color: #b42318;
}
fieldset {
  display: grid;
  gap: 10px;
  margin: 20px 0;
  padding: 0;
  border: 0;
}
button {
  min-height: 52px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button.primary {
  border: 0;
  background: var(--brand);
  color: #fff;
}
button:disabled {
  opacity: 0.5;
}
footer {
  color: var(--secondary-text);
  font-size: 13px;
  text-align: center;
}
