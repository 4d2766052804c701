import type { ReactElement } from 'react';
import type { PushContent } from '../../standIns/push';
import { deviceEventsControl } from '../controls';
import { tappedPushControl } from '../pushControls';
import { useControl } from './useControl';

const VISIBLE_PUSH_COUNT = 3;

/** The latest pushes that the simulated phone received, each with a button that taps it. */
export function PushPanel(): ReactElement {
  const pushes = useControl(deviceEventsControl)
    .filter(event => event.type === 'push')
    .map(event => event.detail as PushContent)
    .slice(-VISIBLE_PUSH_COUNT)
    .reverse();
  return (
    <section>
      <h2>Pushes</h2>
      {pushes.length === 0 && <p>None received yet.</p>}
      {pushes.map((push, index) => (
        <p key={index}>
          <strong>{push.title}</strong> {push.body}{' '}
          <button onClick={() => tappedPushControl.set(push)}>Tap</button>
        </p>
      ))}
    </section>
  );
}
