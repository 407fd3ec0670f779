body {
  --ink: light-dark(#252233, #f2f1f7);
  --muted: light-dark(#555263, #aba8ba);
  --ground: light-dark(#dfe0e6, #08080b);
  --surface: light-dark(#fff, #26242f);

  display: flex;
  flex-direction: column;
  background: var(--ground);
}

#frame + #root {
  flex: 1;
  min-height: 0;
  /* Keeps even what is fixed, such as a push banner, on the phone. */
  contain: paint;
}

#frame {
  position: relative;
  z-index: 1;
  color: var(--ink);
  font:
    14px/1.5 Pretendard-Regular,
    sans-serif;
  word-break: keep-all;

  h1 {
    margin: 0;
    font: 32px/1.4 Pretendard-Bold;
  }

  p {
    margin: 0;
    color: var(--muted);
  }

  strong,
  button,
  output {
    color: var(--ink);
    font: 14px/1.5 Pretendard-SemiBold;
  }

  button {
    border: 0;
    background: none;
    cursor: pointer;
  }

  .bar {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
  }

  .bar strong {
    padding: 2px 10px;
    border-radius: 12px;
    background: light-dark(#ffe08a, #5c4708);
  }

  .controls {
    display: grid;
    gap: 10px;
  }

  .controls button {
    min-height: 46px;
    border-radius: 14px;
    background: var(--surface);

    &:active,
    &:disabled {
      opacity: 0.6;
    }
  }
}

@media (width < 760px) {
  #frame {
    header,
    .bar p,
    .controls[data-open='false'] {
      display: none;
    }

    .bar {
      padding-left: 12px;
    }

    .bar button {
      min-height: 44px;
      padding: 0 12px;
      text-decoration: underline;
    }

    .controls {
      position: absolute;
      inset: 100% 0 auto;
      padding: 4px 12px 12px;
      background: var(--ground);
      box-shadow: 0 12px 16px rgb(0 0 0 / 20%);
    }
  }
}

@media (width >= 760px) {
  body {
    flex-direction: row-reverse;
    align-items: center;
    justify-content: center;
    gap: 48px;
  }

  #frame + #root {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 6px light-dark(#252233, #3a3847),
      0 24px 60px rgb(0 0 0 / 25%);
  }

  #frame {
    display: grid;
    gap: 20px;
    width: 280px;

    .bar button {
      display: none;
    }

    output {
      min-height: 4.5em;
    }
  }
}
