/* Removes browser defaults that a phone does not draw. */
input,
[tabindex='-1'] {
  outline: none;
}

/* react-native-web ignores `thumbColor` on an enabled Switch and draws its own teal. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: white !important;
}

/* A covered stack screen keeps its layout, as on a phone. Otherwise its list rows measure 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
