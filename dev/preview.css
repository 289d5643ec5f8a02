/* React Native mirrors "left" and "right" text alignment in a right-to-left layout; CSS does not. */
[dir='rtl'] .text-left {
  text-align: right;
}
[dir='rtl'] .text-right {
  text-align: left;
}

/* A phone measures a scroll offset from the left in either direction; CSS measures from the start. */
[dir='rtl'] [data-testid='set-strip'] {
  direction: ltr;
}
[dir='rtl'] [data-testid='set-strip'] > * {
  direction: rtl;
}
