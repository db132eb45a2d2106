import type { Transporter } from 'nodemailer';
import { isLoopback } from './loopback.ts';

export async function openMailTransport(smtpUrl: string): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const server = new URL(smtpUrl);
  // Otherwise mail and the password would travel in the clear whenever STARTTLS was not offered.
  if (!isLoopback(server.hostname)) server.searchParams.set('requireTLS', 'true');
  return createTransport(server.href);
}
