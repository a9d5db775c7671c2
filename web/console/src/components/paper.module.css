/* What the console prints: a van's route as a `sheet`, and a visit's proof as a `page`. */
@media print {
  body:has(> .page, > .sheet) > :not(.page, .sheet) {
    display: none !important;
  }

  .sheet {
    display: block;
    font-size: 8.5pt;
    line-height: 1.3;

    ol {
      padding: 0;
    }
  }

  .stop {
    display: grid;
    grid-template-columns: 42pt 3fr 104pt 3fr 100pt;
    gap: 8pt;
    padding: 4pt 0;
    border-top: 1px solid var(--input-border);
    white-space: pre-line;
    break-inside: avoid;

    p {
      display: flex;
      flex-direction: column;
      margin: 0;
    }
  }

  /* The page is as high as the paper, and the pictures shrink into the room that the text leaves. */
  .page {
    display: flex;
    flex-direction: column;
    gap: 8pt;
    height: 100vh;
    padding: 6mm;
    font-size: 9pt;
    line-height: 1.35;

    :is(h1, p, dl, dd, figure) {
      margin: 0;
    }

    h1 {
      font-size: 16pt;
    }

    dl {
      padding: 8pt 0;
      border-block: 1px solid var(--input-border);
    }

    dl > div {
      display: grid;
      grid-template-columns: 110pt 1fr;
      padding: 1pt 0;
    }

    dt,
    figcaption,
    footer {
      color: var(--muted);
    }

    figcaption,
    footer {
      font-size: 7.5pt;
    }
  }

  .pictures {
    display: grid;
    flex: 1 1 0;
    grid-auto-rows: minmax(0, 260pt);
    grid-template-columns: repeat(var(--across), minmax(0, 1fr));
    gap: 8pt;
    min-height: 0;

    figure {
      display: flex;
      flex-direction: column;
      gap: 2pt;
    }

    img {
      flex: 1 1 0;
      min-height: 0;
      object-fit: contain;
      object-position: left top;
    }
  }
}
