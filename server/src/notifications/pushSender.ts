export interface OutgoingPush {
  /** Phones replace a notification that has the same id, so a retry never shows twice. */
  id: string;
  token: string;
  title: string;
  body: string;
  link: string;
  /** The push service discards the message if the phone is unreachable until this time. */
  expiresAtMs: number;
}

export type PushOutcome = 'sent' | 'invalid_token';

export interface PushSender {
  /** Throws on any other failure, so that the job is retried. */
  send(push: OutgoingPush): Promise<PushOutcome>;
}
