import type { AlertPayload, PushGateway } from '@/platform/pushGateway';
import { createFakePushGateway } from './pushGateway';

const BANNER_ID = 'alert-banner';
const BANNER_DURATION_MS = 8_000;
const SCHEDULE_CHECK_INTERVAL_MS = 1_000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 50%; transform: translateX(-50%); z-index: 1000;
  box-sizing: border-box; width: min(374px, 100vw - 16px); padding: 12px 16px; border-radius: 20px;
  background: #3a3a44; color: #fff; box-shadow: 0 8px 24px #0008; cursor: pointer;
  font: 14px/20px Roboto, system-ui, sans-serif; white-space: pre-line`;

function showBanner({ title, body }: AlertPayload, onClick: () => void): void {
  const heading = Object.assign(document.createElement('strong'), { textContent: title });
  const banner = Object.assign(document.createElement('div'), { id: BANNER_ID, role: 'alert' });
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, `\n${body}`);
  banner.addEventListener('click', () => {
    banner.remove();
    onClick();
  });
  document.getElementById(BANNER_ID)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** The fake gateway, with each alert drawn over the page as a phone would draw it. */
export function createBannerPushGateway(): PushGateway {
  const gateway = createFakePushGateway();

  function display(payload: AlertPayload): Promise<void> {
    showBanner(payload, () => gateway.emitTap(payload.target));
    return gateway.display(payload);
  }

  setInterval(() => {
    const dueAlerts = gateway.device.scheduledAlerts.filter(({ at }) => at.getTime() <= Date.now());
    for (const alert of dueAlerts) void gateway.cancel(alert.id).then(() => display(alert));
  }, SCHEDULE_CHECK_INTERVAL_MS);

  return { ...gateway, display };
}
