/* The colours and shapes of the app's theme. */
:root {
  --navy: #233e55;
  --gloss: #5a7082;
  --amber: #f5b951;
  --page: #f6f8fa;
  --outline: #c5ccd4;
  --text: #111827;
  --secondary: #5b6472;
  --bad: #991b1b;
}

@font-face {
  font-family: Mulish;
  font-display: swap;
  src: url(regular.ttf);
}
@font-face {
  font-family: Mulish;
  font-weight: bold;
  font-display: swap;
  src: url(bold.ttf);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    14px/20px Mulish,
    sans-serif;
  color: var(--secondary);
  background: var(--page);
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  line-height: 32px;
  color: var(--text);
}
h1 + p {
  margin-top: -8px;
}
:focus-visible {
  outline: 2px solid var(--navy);
  outline-offset: 1px;
}

header {
  padding: 16px 0 56px;
  color: white;
  background: var(--navy);
  border-radius: 0 0 16px 16px;
}
.brand,
main,
footer {
  max-width: 480px;
  margin-inline: auto;
  padding-inline: 16px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
}
.brand strong {
  display: block;
  font-size: 18px;
  line-height: 24px;
}
main {
  margin-top: -40px;
}
footer {
  padding-block: 16px;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 12px;
  font-weight: bold;
  color: var(--navy);
}

.card {
  display: grid;
  gap: 12px;
  padding: 20px 16px;
  background: white;
  border-radius: 16px;
  box-shadow: 0 1px 3px rgb(17 24 39 / 12%);
}

.field {
  display: grid;
  gap: 4px;
  font-size: 12px;
  line-height: 16px;
}
.field label {
  font-size: 14px;
  font-weight: bold;
  color: var(--text);
}
.field input,
.field textarea {
  width: 100%;
  padding: 12px;
  font:
    16px/22px Mulish,
    sans-serif;
  color: var(--text);
  border: 1px solid var(--outline);
  border-radius: 8px;
}
.field textarea {
  min-height: 96px;
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--bad);
}
.error {
  color: var(--bad);
}
.banner {
  padding: 12px;
  color: var(--bad);
  background: #fee2e2;
  border-radius: 8px;
}

button {
  min-height: 48px;
  font:
    bold 16px Mulish,
    sans-serif;
  color: white;
  background: linear-gradient(var(--gloss), var(--navy) 55%) var(--navy);
  border: 0;
  border-radius: 999px;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}

.stars,
.scale {
  display: flex;
  justify-content: space-between;
  justify-self: center;
  width: 256px;
}
.scale {
  margin-top: -8px;
  padding-inline: 8px 0;
  font-size: 12px;
}
.stars {
  padding: 0;
  border: 0;
  border-radius: 8px;
}
.stars input {
  width: 48px;
  height: 48px;
  appearance: none;
  cursor: pointer;
  border-radius: 0;
  background: var(--outline);
  -webkit-mask: url(star.svg) center / contain no-repeat;
  mask: url(star.svg) center / contain no-repeat;
}
/* A choice makes all five valid and lights them; those after it are put out again. */
.stars input:valid {
  background: var(--amber);
}
.stars input:checked ~ input {
  background: var(--outline);
}
.stars:has(:focus-visible) {
  outline: 2px solid var(--navy);
}

.notice {
  justify-items: center;
  padding-block: 36px;
  text-align: center;
}
.notice svg {
  width: 64px;
  padding: 16px;
  fill: none;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  border-radius: 12px;
}
.good {
  stroke: #166534;
  background: #dcfce7;
}
.waiting {
  stroke: #92400e;
  background: #fef3c7;
}
