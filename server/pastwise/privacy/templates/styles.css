:root {
  --primary: #2748c8;
  --primary-pressed: #1c359b;
  --header-secondary: #dde3fb;
  --background: #f4f5fa;
  --surface: #ffffff;
  --border: #e3e6f0;
  --field-border: #cfd4e4;
  --heading: #12172b;
  --body: #363c52;
  --muted: #5b627a;
  --warning: #8a4b04;
  --warning-tint: #fdf0d8;
  --error: #9f262b;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--body);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.column {
  max-width: 40rem;
  margin: 0 auto;
  padding: 16px;
}

header {
  padding: 12px 0;
  border-radius: 0 0 30px 30px;
  background: linear-gradient(var(--primary-pressed), var(--primary));
  color: var(--header-secondary);
  font-size: 0.9375rem;
}

header strong,
h1 {
  color: var(--surface);
}

h1 {
  margin: 12px 0 4px;
  font-size: 1.75rem;
  line-height: 1.2;
}

h2,
label {
  color: var(--heading);
  font-size: 1rem;
  font-weight: 600;
}

main {
  display: grid;
  gap: 12px;
}

section,
form {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

section > * + * {
  margin-top: 8px;
}

section > * + h2,
section > p + p {
  margin-top: 16px;
}

ul {
  padding-left: 24px;
}

a {
  color: var(--primary);
}

.warning {
  border-color: transparent;
  background: var(--warning-tint);
}

.warning * {
  color: var(--warning);
}

input,
button {
  width: 100%;
  min-height: 50px;
  border-radius: 12px;
  font: inherit;
}

input {
  margin: 8px 0;
  padding: 0 12px;
  border: 1px solid var(--field-border);
  color: var(--heading);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

#message {
  color: var(--muted);
  font-size: 0.875rem;
}

[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

[aria-invalid] + #message {
  color: var(--error);
}

button {
  margin-top: 16px;
  border: 0;
  background: var(--primary);
  color: var(--surface);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  transform: scale(0.97);
}

.destructive {
  background: var(--error);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
}

nav a {
  padding: 12px 0;
  font-weight: 600;
  text-decoration: none;
}

footer.column {
  padding-top: 0;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}
