/* React Native mirrors "left" and "right" text alignment in a right-to-left layout; CSS does not. */
[dir='rtl'] .text-left {
  text-align: right;
}
[dir='rtl'] .text-right {
  text-align: left;
}
