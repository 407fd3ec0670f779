.system {
  --sheet: light-dark(#fff, #33313d);

  position: fixed;
  z-index: 10000;
  color: light-dark(#1c1b22, #f4f3f8);
  color-scheme: light dark;
  font:
    14px/1.45 Pretendard-Regular,
    sans-serif;

  strong {
    display: block;
    font:
      15px/1.45 Pretendard-SemiBold,
      sans-serif;
  }

  button,
  input,
  textarea {
    min-width: 44px;
    min-height: 44px;
    border: 0;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
  }

  button {
    cursor: pointer;
  }
}

.system-backdrop {
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}

.system-dialog {
  display: grid;
  gap: 14px;
  box-sizing: border-box;
  width: min(320px, 100% - 32px);
  padding: 22px 18px 18px;
  border-radius: 22px;
  background: var(--sheet);
  text-align: center;

  button,
  input,
  textarea {
    padding: 8px 12px;
    background: light-dark(#eeeef2, #484655);
    resize: none;
  }
}

.system-choices {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

.system-banners {
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
}

.system-banner {
  display: grid;
  grid-template-columns: 1fr auto;
  border-radius: 20px;
  background: var(--sheet);
  box-shadow: 0 8px 28px rgb(0 0 0 / 28%);
  transition: translate 0.25s;

  @starting-style {
    translate: 0 -100%;
  }

  button:first-child {
    padding: 12px 0 12px 18px;
    text-align: left;
    white-space: pre-line;
  }
}

.system-gradient {
  position: absolute;
}
