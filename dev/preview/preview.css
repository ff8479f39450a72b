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

  #phone {
    grid-column: 2;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    box-shadow: 0 12px 40px rgb(17 24 39 / 25%);
  }

  #panel {
    display: block;
  }
}
