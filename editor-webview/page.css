/* The variables are set by appearance.ts. `body` gives these rules priority over CodeMirror's. */
@font-face {
  font-family: 'JetBrains Mono';
  src: url('../src/assets/fonts/JetBrainsMono-Regular.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--screenBackground);
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body .cm-editor {
  height: 100%;
  color: var(--foreground);

  &.cm-focused {
    outline: none;
  }
  ::selection {
    background: var(--selection);
  }

  .cm-scroller {
    font:
      var(--fontSize) / var(--lineHeight) 'JetBrains Mono',
      monospace;
    font-variant-ligatures: none;
  }
  .cm-content {
    padding: 10px 0 40px;
    caret-color: var(--primaryGraphic);
  }
  .cm-line {
    padding: 0 16px 0 12px;
  }
  .cm-activeLine,
  .cm-activeLineGutter {
    background-color: var(--activeLine);
  }
  .cm-specialChar {
    color: var(--statusError);
  }

  .cm-gutters {
    border: none;
    color: var(--foregroundTertiary);
    background: var(--screenBackground);
  }
  .cm-activeLineGutter {
    color: var(--foreground);
  }
  .cm-lineNumbers .cm-gutterElement {
    min-width: clamp(34px, 7vw, 48px);
    padding: 0 8px;
  }

  .cm-matchingBracket,
  &.cm-focused .cm-matchingBracket {
    background: var(--controlBackground);
    outline: 1px solid var(--foregroundTertiary);
  }
  &.cm-focused .cm-nonmatchingBracket {
    background: var(--statusErrorTint);
  }

  .cm-panels {
    display: none;
  }
  .cm-searchMatch {
    background: var(--searchMatch);
  }
  .cm-searchMatch,
  .cm-searchMatch * {
    color: var(--foreground);
  }
  .cm-searchMatch-selected {
    background: #ffb340;
  }
  .cm-searchMatch-selected,
  .cm-searchMatch-selected * {
    color: #000;
  }

  .change-gutter {
    width: 3px;
  }
  .change-added {
    background: var(--primaryGraphic);
  }
  .change-modified {
    background: var(--warningGraphic);
  }
  .change-removed {
    background: linear-gradient(var(--statusError) 6px, transparent 0);
  }

  .indent-guides {
    background-image: repeating-linear-gradient(
      to right,
      var(--separator) 0 1px,
      transparent 1px var(--indentStep)
    );
    background-size: var(--indentWidth) 100%;
    background-origin: content-box;
    background-repeat: no-repeat;
  }
}

.token-keyword {
  color: var(--violet);
}
.token-string {
  color: var(--primary);
}
/* Follows the string rule, because a JSON key has both classes. */
.token-property {
  color: var(--statusInfo);
}
.token-number {
  color: var(--statusWarning);
}
.token-variable {
  color: var(--statusError);
}
.token-type {
  color: var(--cyan);
}
.token-comment {
  color: var(--foregroundTertiary);
}
