/* The build adds the design tokens to this file, as variables. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  font-size: var(--size-body);
  line-height: 1.4;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
}

main {
  --column: 32rem;
  --gutter: max(16px, (100% - var(--column)) / 2);
}

/* Everything bold is in the heading font, so that the page needs two font files and not three. */
h1,
strong,
.button {
  font-family: var(--heading-font-family), system-ui, sans-serif;
  font-weight: var(--heading-font-weight);
}

strong {
  display: block;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.card {
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.button {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--tint-border);
  border-radius: var(--radius-medium);
  background: var(--tint);
  color: var(--brand);
  font-size: inherit;
  text-decoration: none;
}

:is(a, button):is(:hover, :active) {
  cursor: pointer;
  filter: brightness(0.95);
}

.icon,
.icon svg {
  display: block;
  flex: none;
  width: var(--icon, 22px);
  height: var(--icon, 22px);
  fill: currentColor;
}

.icon .ionicon-fill-none {
  fill: none;
  stroke: currentColor;
  stroke-width: 60px;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
