/* What every screen shares. Colours and radii are variables that theme.js makes from the design tokens. */
:root {
  --raised: 0 1px 2px rgb(16 24 23 / 6%), 0 2px 10px rgb(16 24 23 / 7%);
}

body {
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}

:focus-visible {
  outline-color: var(--brand);
}

.band {
  color: var(--on-brand);
  background:
    radial-gradient(circle at calc(100% - 70px) 10px, rgb(255 255 255 / 7%) 80px, transparent 81px),
    radial-gradient(circle at calc(100% - 110px) 30px, rgb(255 255 255 / 6%) 170px, transparent 171px), var(--brand);
}

.card {
  border-radius: var(--radius-medium);
  background: var(--surface);
  box-shadow: var(--raised);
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

.mantine-Input-input:not([data-error], :focus, :focus-within) {
  border-color: var(--input-border);
}

.mantine-Input-input {
  background-color: var(--page);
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

.mantine-Checkbox-input:not(:checked),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--input-border);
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
