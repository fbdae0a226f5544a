import type { DeviceRequest } from '@parciometro/contract';
import type { GoalEvent } from '@parciometro/domain';

/** `undetermined` while the system is still willing to ask the user. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type AlertTarget = { kind: 'market' } | { kind: 'goal'; teamId: number };
export type AlertKind = AlertTarget['kind'];

export interface AlertPayload {
  /** An alert replaces the scheduled or displayed one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  target: AlertTarget;
}

type Subscribe<Value> = (handler: (value: Value) => void) => () => void;

export interface PushGateway {
  platform: DeviceRequest['platform'];
  /** Resolves to null when the platform's push service gives no token. */
  registerToken: () => Promise<string | null>;
  onTokenChange: Subscribe<string>;
  /** Goals pushed while the app is open. The system displays only those pushed while it is closed. */
  onGoal: Subscribe<GoalEvent>;
  /** Also reports, once, the tap that started the app. */
  onTap: Subscribe<AlertTarget>;

  schedule: (at: Date, payload: AlertPayload) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  display: (payload: AlertPayload) => Promise<void>;
  /** Creates or renames Android's notification channels, one per kind. */
  configureChannels: (names: Record<AlertKind, string>) => Promise<void>;
  /** Starts or stops the task that reschedules the market alert while the app is closed. */
  setBackgroundRefresh: (isEnabled: boolean) => Promise<void>;

  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Null where scheduled alerts fire on time without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
