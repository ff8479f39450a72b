.typed-line {
  box-sizing: border-box;
  width: 100%;
  padding: 8px 10px;
  border: 1px solid #c5ccd4;
  border-radius: 8px;
  font:
    14px/20px Mulish-Regular,
    sans-serif;
}

.viewfinder {
  display: grid;
  flex: 1;
  place-content: center;
  background: radial-gradient(#374151, #111827 70%);

  &[data-torch='true'] {
    background: radial-gradient(#9ca3af, #111827 70%);
  }
}

.microphone {
  position: absolute;
  inset: 0 0 auto;
  padding: 8px 16px;
  background: #111827;
}
