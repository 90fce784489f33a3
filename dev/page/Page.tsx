import { useState } from 'react';
import { Accounts } from './Accounts';
import { Customer } from './Customer';
import { Guide } from './Guide';
import { Inbox, LatestCode } from './Inbox';
import { Phone } from './Phone';

const tabs = ['Guide', 'Accounts', 'Customer', 'Mail'] as const;

export function Page() {
  const [tab, setTab] = useState<(typeof tabs)[number]>('Guide');
  const [twoPhones, setTwoPhones] = useState(window.innerWidth >= 1240);
  const phones = twoPhones ? ['A', 'B'] : ['A'];
  const panels = {
    Guide: <Guide />,
    Accounts: <Accounts phones={phones} />,
    Customer: <Customer />,
    Mail: <Inbox />,
  };

  return (
    <>
      <main className="phones">
        {phones.map(name => (
          <Phone key={name} name={name} />
        ))}
      </main>
      <aside className="tools">
        <header className="row">
          <h1>
            Chulgo <small>development</small>
          </h1>
          <label className="check">
            <input
              type="checkbox"
              checked={twoPhones}
              onChange={event => setTwoPhones(event.target.checked)}
            />
            Two phones
          </label>
        </header>
        <div role="tablist" aria-label="Tools">
          {tabs.map(name => (
            <button
              key={name}
              role="tab"
              aria-selected={name === tab}
              onClick={() => setTab(name)}
            >
              {name}
            </button>
          ))}
        </div>
        {tabs.map(name => (
          <section
            key={name}
            role="tabpanel"
            aria-label={name}
            tabIndex={0}
            hidden={name !== tab}
          >
            {panels[name]}
          </section>
        ))}
        <LatestCode phones={phones} />
      </aside>
    </>
  );
}
