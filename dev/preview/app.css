/* What a phone gives the app: its linked fonts and a full screen. */

@font-face {
  font-family: Pretendard-Regular;
  src: url('../../app/assets/fonts/Pretendard-Regular.otf');
}

@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../app/assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard-Bold;
  src: url('../../app/assets/fonts/Pretendard-Bold.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

#root * {
  scrollbar-width: none;
}
