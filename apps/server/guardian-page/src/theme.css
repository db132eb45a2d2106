/* The tokens and type of LOOK.md. */
:root {
  --ground: #ffffff;
  --sunken: #f3f4f5;
  --line: #dddfe2;
  --outline: #7a7f87;
  --ink: #16181b;
  --ink-soft: #555a62;
  --accent: #ffc400;
  --on-accent: #16181b;
  --accent-soft: #fff6d1;
  --aboard: #0a54b8;
  --aboard-soft: #e4eefc;
  --done: #14683a;
  --done-soft: #e2f4e9;
  --danger: #b81d18;
  --danger-soft: #fdeae8;
  --tiles: saturate(0.5);
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #121315;
    --sunken: #1e2023;
    --line: #34373c;
    --outline: #858a93;
    --ink: #f4f5f6;
    --ink-soft: #b0b5bd;
    --accent: #ffcb1f;
    --accent-soft: #37300f;
    --aboard: #93bfff;
    --aboard-soft: #14284a;
    --done: #7fd9a2;
    --done-soft: #12301f;
    --danger: #ff9a92;
    --danger-soft: #431715;
    --tiles: invert(1) hue-rotate(180deg) saturate(0.3);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--ground);
  color: var(--ink);
  font:
    1.0625rem / 1.47 system-ui,
    'Apple SD Gothic Neo',
    'Noto Sans CJK KR',
    sans-serif;
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

/* Chinese has no spaces to break at. */
:lang(zh) {
  word-break: normal;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.31;
}

h2,
.name {
  font-size: 1.3125rem;
  font-weight: 700;
  line-height: 1.33;
}

.strong {
  font-weight: 700;
}

.small {
  font-size: 0.9375rem;
  line-height: 1.4;
}

.soft {
  color: var(--ink-soft);
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
