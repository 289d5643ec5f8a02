/** React's development build reports these native props when react-native-svg passes them to the DOM. */
const NATIVE_SVG_PROP = /^(onResponder\w+|onStartShouldSetResponder|accessible|collapsable)$/;

/** Drops those reports, which would open Expo's error overlay over every muscle diagram. */
export function ignoreSvgPropWarnings(): void {
  const logError = console.error;
  console.error = (format: unknown, ...values: unknown[]) => {
    const namesSvgProp = values.some(
      (value) => typeof value === 'string' && NATIVE_SVG_PROP.test(value),
    );
    if (!namesSvgProp) logError(format, ...values);
  };
}
