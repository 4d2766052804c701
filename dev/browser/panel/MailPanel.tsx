import { useEffect, useState, type ReactElement } from 'react';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 3;

interface MailSummary {
  to: string;
  subject: string;
}

/** The dev server's mailbox, where sign-in codes arrive. */
export function MailPanel(): ReactElement {
  const [messages, setMessages] = useState<MailSummary[]>([]);

  useEffect(() => {
    async function fetchMessages(): Promise<void> {
      const response = await fetch('/api/dev/mail');
      if (response.ok) setMessages(((await response.json()) as { items: MailSummary[] }).items);
    }
    const timer = setInterval(fetchMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Mail</h2>
      {messages.length === 0 && <p>Sign-in codes arrive here.</p>}
      {messages.slice(-VISIBLE_MESSAGE_COUNT).map(({ to, subject }) => (
        <p key={subject}>
          {to}: {subject}
        </p>
      ))}
    </section>
  );
}
