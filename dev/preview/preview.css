@font-face {
  font-family: Mulish-Regular;
  src: url('../../src/assets/fonts/Mulish-Regular.ttf');
}
@font-face {
  font-family: Mulish-SemiBold;
  src: url('../../src/assets/fonts/Mulish-SemiBold.ttf');
}
@font-face {
  font-family: Mulish-Bold;
  src: url('../../src/assets/fonts/Mulish-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* A swipe between tabs would otherwise leave the page. */
  overscroll-behavior: none;
}

#phone {
  position: relative;
  display: flex;
  height: 100%;
  overflow: clip;
}

/* Focusing a box in a sheet that is still sliding in would scroll the sheet's frame. */
#phone [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* The browser's switch is a thin bar. This draws it as a phone does. */
div:has(> input[role='switch']) {
  zoom: 1.3;

  > :nth-child(1) {
    height: 100%;
  }

  > :nth-child(2) {
    scale: 0.8;
  }
}

#panel {
  display: none;
}

@media (min-width: 800px) {
  body {
    display: grid;
    grid-template-columns: 1fr 390px 1fr;
    gap: 32px;
    align-items: center;
    background: #d9dee5;
  }

  /* Each modal is a div at the end of the body, which this keeps within the phone. */
  #phone,
  body > div {
    grid-area: 1 / 2;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    contain: paint;
  }

  body > div:not(:has([aria-modal])) {
    pointer-events: none;
  }

  #phone {
    box-shadow: 0 12px 40px rgb(17 24 39 / 25%);
  }

  #panel {
    display: block;
    grid-area: 1 / 3;
  }
}
