import { createRoot } from 'react-dom/client';
import { BillingPanel } from './BillingPanel';
import { DevicePanel } from './DevicePanel';
import { MailPanel } from './MailPanel';
import { PushPanel } from './PushPanel';

/** Shows the app in a phone-sized iframe, which also confines its modals, beside the controls. */
export function mountPreviewFrame(container: HTMLElement): void {
  createRoot(container).render(
    <div className="frame">
      <iframe title="Traction" src={`/index.html${window.location.search}`} />
      <aside>
        <p>Traction preview. Demo athletes, places and activity are made up.</p>
        <DevicePanel />
        <BillingPanel />
        <PushPanel />
        <MailPanel />
      </aside>
    </div>,
  );
}
