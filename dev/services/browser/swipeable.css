/* Swipeable reverses its two action rows by I18nManager.isRTL, which react-native-web lacks. */
[dir='rtl'] [data-testid='swipe-to-delete'] > * > * > :nth-child(1) {
  flex-direction: row-reverse !important;
}
[dir='rtl'] [data-testid='swipe-to-delete'] > * > * > :nth-child(2) {
  flex-direction: row !important;
}
