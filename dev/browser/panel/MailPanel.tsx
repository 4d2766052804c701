export function MailPanel(): null {
  return null;
}
