@font-face {
  font-family: 'Amiri-Regular';
  src: url('../../src/assets/fonts/Amiri-Regular.ttf');
}

@font-face {
  font-family: 'Literata-Regular';
  src: url('../../src/assets/fonts/Literata-Regular.ttf');
}

@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../../src/assets/fonts/Literata-SemiBold.ttf');
}

@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../src/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../../src/assets/fonts/Manrope-ExtraBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #8e918a;
}

#root {
  display: flex;
  max-width: 480px;
  margin: 0 auto;
}

/* A field draws its own focus border. */
input,
textarea {
  outline: none;
}
