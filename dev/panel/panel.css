.dev-panel {
  --dev-ground: #1d2430;
  --dev-raised: #2a3342;
  --dev-line: #465266;
  --dev-text: #f1f4f9;
  --dev-quiet: #b3bdcc;
  --dev-accent: #ffd479;
  display: flex;
  flex-direction: column;
  background: var(--dev-ground);
  color: var(--dev-text);
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;

  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    padding: 0;
  }
  :focus-visible {
    outline: 2px solid var(--dev-accent);
    outline-offset: -2px;
  }
  :is(a, button, summary):hover {
    background: var(--dev-line);
  }
  h2,
  .dev-badge {
    font:
      600 12px ui-monospace,
      monospace;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  h2,
  p,
  small {
    color: var(--dev-quiet);
  }
  p,
  small {
    font-size: 13px;
  }
  .dev-content,
  fieldset,
  form {
    display: grid;
    align-content: start;
    gap: 10px;
    border: 0;
  }
  .dev-content {
    padding: 12px;
    overflow-y: auto;
    border-top: 1px solid var(--dev-line);
  }
  fieldset:disabled {
    opacity: 0.5;
  }
  ul {
    display: grid;
    gap: 6px;
    list-style: none;
  }
  button,
  select,
  summary,
  [type='number'] {
    height: 40px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    background: var(--dev-raised);
    color: inherit;
    font: inherit;
    font-weight: 600;
  }
  button,
  summary {
    cursor: pointer;
  }
  summary {
    margin-bottom: 6px;
    background: none;
    line-height: 40px;
  }
  [type='number'] {
    width: 100%;
  }

  .dev-strip {
    display: flex;
    flex: 0 0 40px;
    align-items: center;
    gap: 2px;
    padding: 0 6px 0 12px;
    button {
      height: 32px;
    }
    button:not(:hover, [aria-expanded='true']) {
      background: none;
    }
  }
  .dev-badge {
    margin-right: 6px;
    color: var(--dev-accent);
  }
  .dev-fold {
    margin-left: auto;
    font-size: 18px;
  }
  .dev-primary,
  .dev-primary:hover {
    background: var(--dev-accent);
    color: var(--dev-ground);
  }
  .dev-row {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 6px;
  }
  .dev-check {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 40px;
    accent-color: var(--dev-accent);
  }

  li {
    overflow: hidden;
    border-radius: 10px;
    background: var(--dev-raised);
  }
  .dev-person {
    display: grid;
    grid-template-columns: 1fr auto;
    a {
      display: grid;
      align-content: center;
      padding: 6px 14px;
      color: inherit;
      text-decoration: none;
    }
    small::first-letter {
      text-transform: uppercase;
    }
    &[aria-current='true'] strong {
      color: var(--dev-accent);
    }
  }
  .dev-sms {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 2px 8px;
    padding: 10px 12px;
    overflow-wrap: anywhere;
    code,
    p {
      grid-column: span 2;
    }
    code {
      color: var(--dev-accent);
      font:
        600 22px ui-monospace,
        monospace;
      letter-spacing: 0.12em;
      user-select: all;
    }
  }
}
