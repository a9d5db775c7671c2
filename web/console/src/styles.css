/* What every screen shares. Colours and radii are variables that theme.js makes from the design tokens. */
body {
  background: var(--page);
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}

:focus-visible {
  outline-color: var(--brand);
}

h1,
h2 {
  letter-spacing: var(--heading-letter-spacing);
}

.card {
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.icon {
  display: inline-block;
  flex: none;
  background: currentColor;
  mask-size: contain;
}

.tag {
  display: inline-flex;
  flex: none;
  gap: 4px;
  align-items: center;
  padding: 1px 8px 1px 6px;
  border-radius: var(--radius-round);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 20px;
  white-space: nowrap;
}

.notice {
  flex-shrink: 0;
}

/* A pale ground needs an edge on the grey page. */
.notice,
.mantine-Button-root[data-variant='light'] {
  border: 1px solid color-mix(in srgb, currentColor 16%, transparent);
}

.muted {
  color: var(--muted);
}

.clip {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.as-typed {
  white-space: pre-wrap;
}

.mantine-Input-input:not([data-error], :focus, :focus-within),
.mantine-Checkbox-input:not(:checked),
.mantine-Radio-radio:not(:checked),
.mantine-Popover-dropdown,
.mantine-Menu-dropdown {
  border-color: var(--input-border);
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

.mantine-Input-input:disabled,
.mantine-Input-input[data-disabled] {
  color: var(--text);
  opacity: 0.75;
}

.mantine-Input-input::placeholder {
  color: var(--muted);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: var(--mantine-font-size-xs);
}

.mantine-Modal-content,
.mantine-Drawer-content {
  border-radius: var(--radius-large);
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background-color: var(--input-border);
}

/* Mantine greys a disabled control, which would make one that is on look off to a planner who only reads it. */
.mantine-Switch-input:checked:disabled + .mantine-Switch-track,
.mantine-Radio-radio:checked:disabled {
  background-color: var(--brand);
}

fieldset:disabled :is(.mantine-Switch-label, .mantine-Radio-label) {
  color: var(--text);
}

.mantine-Radio-radio:checked:disabled + .mantine-Radio-icon {
  color: var(--on-brand);
  opacity: 1;
  transform: none;
}

.tab[aria-current='page'] {
  border-color: var(--accent);
}

.beside-figures:empty {
  display: none;
}

.beside-figures > * {
  flex-grow: 1;
}
