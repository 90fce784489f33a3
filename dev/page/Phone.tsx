import { useRef, useState, type FocusEvent } from 'react';
import type { Controls } from '../browser/controls';

const switches = [
  ['failUploads', 'Fail uploads'],
  ['denyCamera', 'Deny the camera'],
  ['denyLibrary', 'Deny the photo library'],
  ['denyNotifications', 'Deny notifications'],
  ['pushTimer', 'Scripted push every 10 seconds'],
] as const;

function closeWhenLeft({
  currentTarget,
  relatedTarget,
}: FocusEvent<HTMLDetailsElement>) {
  currentTarget.open &&= currentTarget.contains(relatedTarget);
}

export function Phone({ name }: { name: string }) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<Partial<Controls>>();
  const [scheme, setScheme] = useState('');
  const inside = () => frame.current?.contentWindow;
  const restart = () => inside()?.location.reload();

  async function change(changes: Partial<Controls>) {
    setControls({ ...controls, ...changes });
    await inside()?.phone?.setControls(changes);
  }

  const checkbox = (control: keyof Controls, label: string) => (
    <label key={control} className="check">
      <input
        type="checkbox"
        checked={Boolean(controls?.[control])}
        onChange={event => change({ [control]: event.target.checked })}
      />
      {label}
    </label>
  );

  return (
    <section className="phone" aria-label={`Phone ${name}`}>
      <fieldset className="row" disabled={!controls}>
        <h2>Phone {name}</h2>
        {checkbox('offline', 'Offline')}
        <button onClick={restart}>Restart</button>
        <details onBlur={closeWhenLeft}>
          <summary>Settings</summary>
          <div className="menu stack" tabIndex={-1}>
            {switches.map(([control, label]) => checkbox(control, label))}
            <label className="field">
              Language
              <select
                value={controls?.language ?? ''}
                onChange={event =>
                  change({ language: event.target.value || null }).then(restart)
                }
              >
                <option value="">As the browser</option>
                <option value="en-US">English</option>
                <option value="ko-KR">한국어</option>
              </select>
            </label>
            <label className="field">
              Appearance
              <select
                value={scheme}
                onChange={event => setScheme(event.target.value)}
              >
                <option value="">As the browser</option>
                <option value="light">Light</option>
                <option value="dark">Dark</option>
              </select>
            </label>
          </div>
        </details>
      </fieldset>
      <iframe
        ref={frame}
        name={name}
        title={`Phone ${name}`}
        src={`/browser/?phone=${name}`}
        data-scheme={scheme}
        onLoad={() => setControls(inside()?.phone?.controls())}
      />
    </section>
  );
}
