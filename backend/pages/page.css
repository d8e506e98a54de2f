:root {
  color-scheme: dark;
  font-family: Inter, system-ui, sans-serif;
  background: #0b0f19;
  color: #f9fafb;
}
main {
  max-width: 26rem;
  margin: 8vh auto;
  padding: 0 1rem;
}
h1 {
  margin: 0;
  font-size: 1.75rem;
  font-weight: 800;
}
.product {
  margin: 0.25rem 0 1.5rem;
  color: #10b981;
  font-size: 0.8rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.card {
  padding: 1.5rem;
  border: 1px solid #ffffff14;
  border-top-color: #ffffff26;
  border-radius: 24px;
  background: #1f2937a6;
}
.card p {
  margin: 0 0 1rem;
  color: #9ca3af;
  line-height: 1.5;
  overflow-wrap: anywhere;
}
label {
  display: block;
  margin-bottom: 1rem;
  color: #9ca3af;
  font-size: 0.9rem;
}
input,
select,
button,
.button {
  box-sizing: border-box;
  width: 100%;
  min-height: 52px;
  padding: 0 1rem;
  border-radius: 16px;
  font: inherit;
  font-size: 1rem;
}
input,
select {
  margin-top: 0.5rem;
  border: 1px solid #6b7280;
  background: #111827;
  color: #f9fafb;
}
button,
.button {
  display: grid;
  place-items: center;
  border: 0;
  background: linear-gradient(90deg, #10b981, #059669);
  color: #03140e;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
button.quiet {
  margin-top: 0.5rem;
  background: none;
  color: #34d399;
}
button:disabled {
  opacity: 0.6;
}
[role='alert'] {
  color: #f87171;
  line-height: 1.5;
}
