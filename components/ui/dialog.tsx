import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useScreenReaderFocus } from '@/hooks/use-screen-reader-focus';

import { Button, type ButtonVariant } from './button';
import { useOverlay } from './overlay';
import { Text } from './text';

interface DialogOptions<Choice extends string> {
  title: string;
  message?: string;
  choices: readonly { value: Choice; label: string; variant?: ButtonVariant }[];
  /** Defaults to "Cancel"; `null` leaves the button out. */
  cancelLabel?: string | null;
}

interface OpenDialog extends DialogOptions<string> {
  onClose: (choice: string | null) => void;
}

const useOpenDialog = create<OpenDialog | null>(() => null);

export function cancelDialog() {
  useOpenDialog.getState()?.onClose(null);
}

/** Resolves to the chosen value, or to `null` when the dialog is cancelled or replaced. */
export function showDialog<Choice extends string>(
  options: DialogOptions<Choice>,
): Promise<Choice | null> {
  cancelDialog();
  return new Promise((resolve) => {
    function onClose(value: string | null) {
      useOpenDialog.setState(null, true);
      resolve(options.choices.find((choice) => choice.value === value)?.value ?? null);
    }
    useOpenDialog.setState({ ...options, onClose }, true);
  });
}

interface ConfirmationOptions extends Omit<DialogOptions<string>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function askConfirmation({
  confirmLabel,
  isDestructive = false,
  ...options
}: ConfirmationOptions): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  const choices = [{ value: 'confirm', label: confirmLabel, variant }] as const;
  return (await showDialog({ ...options, choices })) === 'confirm';
}

function Dialog({ title, message, choices, cancelLabel, onClose }: OpenDialog) {
  const { t } = useTranslation();
  const cancel = () => onClose(null);
  const [questionRef, focusQuestion] = useScreenReaderFocus();
  useOverlay(true, cancel);
  return (
    <View
      role="alertdialog"
      aria-modal
      // React Native's View does not pass `aria-modal` on to iOS.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={cancel}
      className="absolute inset-0 items-center justify-center bg-scrim/70 px-6 py-12"
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={cancel} />
      <View className="w-full max-w-[360px] shrink gap-5 rounded-sheet border border-border bg-card p-5">
        <ScrollView className="shrink grow-0">
          <View ref={questionRef} accessible onLayout={focusQuestion} className="gap-2">
            <Text role="heading" variant="subheading" className="text-center">
              {title}
            </Text>
            {message && (
              <Text color="secondary" className="text-center">
                {message}
              </Text>
            )}
          </View>
        </ScrollView>
        <View className="gap-2">
          {choices.map(({ value, ...buttonProps }) => (
            <Button key={value} {...buttonProps} onPress={() => onClose(value)} />
          ))}
          {cancelLabel !== null && (
            <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={cancel} />
          )}
        </View>
      </View>
    </View>
  );
}

/** Draws the open dialog. It is mounted once, above the screens and sheets. */
export function DialogHost() {
  const dialog = useOpenDialog();
  return dialog && <Dialog {...dialog} />;
}
