@font-face {
  font-family: Inter-Regular;
  src: url('../../apps/mobile/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../apps/mobile/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../apps/mobile/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../apps/mobile/assets/fonts/Inter-Bold.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#e0e0d6, #1c2420);
  -webkit-font-smoothing: antialiased;
}

#phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  user-select: none;
  text-rendering: geometricPrecision;
}
#phone * {
  scrollbar-width: none;
}
#phone input {
  outline: none;
}

/* Gesture Handler sets touch-action: none on a reorderable list, which stops touch scrolling. */
#phone [role='list'] {
  touch-action: pan-y !important;
}

#panel {
  display: none;
}

@media (min-width: 820px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 48px;
  }
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
    box-shadow: 0 16px 60px #0004;
  }
  #panel {
    display: block;
    width: 320px;
    max-height: 100dvh;
    overflow-y: auto;
    color: light-dark(#161a16, #f1f5f2);
    font: 13px/1.5 Inter-Regular;
  }
  #panel h2 {
    margin: 20px 0 6px;
    font: 15px Inter-SemiBold;
  }
  #panel p,
  #panel label {
    display: block;
    margin: 6px 0;
  }
  #panel code {
    font-size: 11.5px;
    user-select: all;
    overflow-wrap: anywhere;
  }
  #panel input {
    margin: 0 4px 0 0;
    accent-color: #0d7a42;
    vertical-align: -2px;
  }

  #panel button,
  #panel select {
    margin: 2px 6px 2px 0;
    padding: 7px 14px;
    border: 0;
    border-radius: 99px;
    background: light-dark(#fff, #2c3832);
    font: 13px Inter-Medium;
    cursor: pointer;
  }
}
