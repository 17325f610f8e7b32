html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

.phone {
  width: 100%;
  border: 0;
}

/* A phone draws no focus ring around a text field. */
#root input,
#root textarea {
  outline: none;
}

/*
 * On a phone, a covered screen keeps its layout. The web navigators use `display: none`, where a
 * FlashList measures every row as zero high and mounts hundreds of them.
 */
#root [style*='display: none']:is([hidden], [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}

::selection {
  background: rgb(180 120 70 / 35%);
}

#root * {
  scrollbar-width: none;
}

@media (min-width: 600px) and (min-height: 500px) {
  body {
    display: grid;
    place-items: center;
    background: #2a2623;
  }

  #root {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 28px;
    box-shadow:
      0 0 0 10px #0d0c0b,
      0 24px 60px 10px #0008;
  }
}

.date-picker {
  width: 232px;
  padding: 24px;
  border: 0;
  border-radius: 28px;
  font:
    16px Roboto,
    system-ui,
    sans-serif;
}

.date-picker::backdrop {
  background: #0007;
}

.date-picker input {
  box-sizing: border-box;
  width: 100%;
  height: 56px;
  padding: 0 16px;
  border: 1px solid GrayText;
  border-radius: 12px;
  background: none;
  font: inherit;
}

.date-picker footer {
  display: flex;
  justify-content: flex-end;
  margin-top: 16px;
}

.date-picker button {
  height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
