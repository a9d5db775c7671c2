/* The build adds the design tokens to this file, as variables. */
*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html {
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

body {
  margin: 0;
  background: var(--surface);
  color: var(--text);
  font:
    400 var(--size-body) / 1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1,
p,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
}

main {
  --column: 35rem;
  --gutter: 20px;
  --soft-shadow: 0 4px 18px rgb(16 24 23 / 8%);
}

button {
  border: 0;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.icon,
.icon svg {
  display: block;
  flex: none;
  width: 1em;
  height: 1em;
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

@keyframes ripple {
  from {
    box-shadow: 0 0 0 0 var(--ripple);
  }
  to {
    box-shadow: 0 0 0 var(--ripple-reach, 10px) transparent;
  }
}

@keyframes appear {
  from {
    opacity: 0;
    scale: 0.6;
  }
}

@media (min-width: 48rem) {
  body {
    background: var(--tint);
  }

  main {
    --gutter: 32px;
  }

  main.with-map {
    --column: min(64rem, 100vw - 64px);
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
  }
}
