import type { PanelState } from './devApi';
import { Section } from './Section';

export function InboxSection({ lastCode, mail }: Pick<PanelState, 'lastCode' | 'mail'>) {
  return (
    <Section title="Inbox" icon="mail">
      <div className="row">
        <span className="summary">
          <strong>Last sign-in code</strong>
          <small>{lastCode?.phone ?? 'None sent yet'}</small>
        </span>
        <output aria-label="Last sign-in code">{lastCode?.code}</output>
      </div>
      <div className="list">
        {mail.length === 0 && <p>No mail yet.</p>}
        {mail.map(({ recipient, subject, body }, index) => (
          <details key={index}>
            <summary className="summary">
              <strong>{subject}</strong>
              <small>{recipient}</small>
            </summary>
            <p>{body}</p>
          </details>
        ))}
      </div>
    </Section>
  );
}
