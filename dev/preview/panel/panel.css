#panel {
  max-width: 320px;
  max-height: min(844px, 100vh - 32px);
  margin-right: 16px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  color: #111827;
  font:
    14px/20px Mulish-Regular,
    sans-serif;

  section {
    display: grid;
    gap: 6px;
    padding: 14px 16px;
    border-radius: 12px;
    background: #fff;
  }

  section + section {
    margin-top: 12px;
  }

  h2,
  b {
    margin: 0;
    font:
      14px/20px Mulish-Bold,
      sans-serif;
  }

  small {
    display: block;
    color: #5b6472;
    font-size: 12px;
  }

  p {
    margin: 0;
    white-space: pre-line;
  }

  label {
    display: flex;
    gap: 6px;
    accent-color: #233e55;
    cursor: pointer;
  }

  button {
    padding: 6px 10px;
    border: 1px solid #e5e7eb;
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }

  button:is(:hover, [aria-pressed='true']) {
    border-color: #233e55;
    background: #ebf7f6;
  }
}
