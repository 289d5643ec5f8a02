import type { SessionAlert, SessionEffect } from '@/lib/domain/session/session-effects';
import type { HapticKind } from '@/lib/services/haptics';
import type { Services } from '@/lib/services/services';

export const SESSION_ALERT_ID = 'session-alert';

export interface DeviceEffectOptions {
  services: Pick<Services, 'notifier' | 'soundPlayer' | 'haptics'>;
  isSoundOn: () => boolean;
  describeAlert: (alert: SessionAlert) => { title: string; body: string };
}

const HAPTIC_KINDS = {
  set_done: 'impact',
  record: 'success',
  countdown_end: 'warning',
  session_end: 'success',
} satisfies Record<string, HapticKind>;

/** Runs an alert, tone or haptic effect, and ignores a storage effect. */
export async function runDeviceEffect(options: DeviceEffectOptions, effect: SessionEffect) {
  const { notifier, soundPlayer, haptics } = options.services;
  switch (effect.type) {
    case 'schedule_alert':
      return notifier.schedule({
        ...options.describeAlert(effect.alert),
        id: SESSION_ALERT_ID,
        hasSound: options.isSoundOn(),
        trigger: { type: 'date', date: new Date(effect.alert.dueAtMs) },
      });
    case 'cancel_alert':
      return notifier.cancel(SESSION_ALERT_ID);
    case 'play_tone':
      return options.isSoundOn() ? soundPlayer.playTone() : undefined;
    case 'play_haptic':
      return haptics.play(HAPTIC_KINDS[effect.kind]);
  }
}
