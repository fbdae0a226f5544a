import type { GoalEvent } from '@parciometro/domain';
import type {
  AlertPayload,
  AlertTarget,
  NotificationPermission,
  PushGateway,
} from '@/platform/pushGateway';

/** The state of the fake's operating system, which a script may read and change at any time. */
interface FakeDevice {
  permission: NotificationPermission;
  /** The user's choice in the permission dialog. */
  dialogResponse: NotificationPermission;
  pushToken: string | null;
  /** The tap that started the app. */
  launchTarget: AlertTarget | null;
  scheduledAlerts: (AlertPayload & { at: Date })[];
  /** Every alert displayed so far, including those that a later one replaced. */
  displayedAlerts: AlertPayload[];
  channelNames: string[];
  isBackgroundRefreshEnabled: boolean;
  permissionRequestCount: number;
  systemSettingsOpenCount: number;
}

export interface FakePushGateway extends PushGateway {
  device: FakeDevice;
  emitGoal: (event: GoalEvent) => void;
  emitTap: (target: AlertTarget) => void;
  emitToken: (token: string) => void;
}

interface Emitter<Value> {
  subscribe: (handler: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
}

function createEmitter<Value>(): Emitter<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    subscribe: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit: (value) => handlers.forEach((handler) => handler(value)),
  };
}

/** Stands in for the notification system: it emits scripted events and records alerts. */
export function createFakePushGateway(overrides: Partial<FakeDevice> = {}): FakePushGateway {
  const device: FakeDevice = {
    permission: 'granted',
    dialogResponse: 'granted',
    pushToken: 'fake-push-token',
    launchTarget: null,
    scheduledAlerts: [],
    displayedAlerts: [],
    channelNames: [],
    isBackgroundRefreshEnabled: false,
    permissionRequestCount: 0,
    systemSettingsOpenCount: 0,
    ...overrides,
  };
  const goals = createEmitter<GoalEvent>();
  const taps = createEmitter<AlertTarget>();
  const tokens = createEmitter<string>();

  function updateDevice(changes: Partial<FakeDevice>): Promise<void> {
    Object.assign(device, changes);
    return Promise.resolve();
  }

  function listOtherAlerts(id: string): FakeDevice['scheduledAlerts'] {
    return device.scheduledAlerts.filter((alert) => alert.id !== id);
  }

  return {
    device,
    emitGoal: goals.emit,
    emitTap: taps.emit,
    emitToken: (pushToken) => {
      device.pushToken = pushToken;
      tokens.emit(pushToken);
    },

    platform: 'android',
    registerToken: () => Promise.resolve(device.pushToken),
    onTokenChange: tokens.subscribe,
    onGoal: goals.subscribe,
    onTap: (handler) => {
      if (device.launchTarget) handler(device.launchTarget);
      device.launchTarget = null;
      return taps.subscribe(handler);
    },
    schedule: (at, payload) =>
      updateDevice({ scheduledAlerts: [...listOtherAlerts(payload.id), { ...payload, at }] }),
    cancel: (id) => updateDevice({ scheduledAlerts: listOtherAlerts(id) }),
    display: (payload) => updateDevice({ displayedAlerts: [...device.displayedAlerts, payload] }),
    configureChannels: (names) => updateDevice({ channelNames: Object.values(names) }),
    setBackgroundRefresh: (isEnabled) => updateDevice({ isBackgroundRefreshEnabled: isEnabled }),
    getPermission: () => Promise.resolve(device.permission),
    requestPermission: () => {
      device.permissionRequestCount += 1;
      if (device.permission === 'undetermined') device.permission = device.dialogResponse;
      return Promise.resolve(device.permission);
    },
    openSystemSettings: () =>
      updateDevice({ systemSettingsOpenCount: device.systemSettingsOpenCount + 1 }),
    openExactAlarmSettings: null,
  };
}
