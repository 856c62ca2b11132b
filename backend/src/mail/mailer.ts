import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { ApiError } from '../api-error.ts';
import { Clock } from '../clock.ts';
import { Env } from '../env.ts';
import { logger } from '../logger.ts';
import { formatMail, type Mail, writeToOutbox } from './outbox.ts';

/** Within the app's 15 seconds, so that the user reads our reason and not a time-out. */
const SMTP_TIMEOUT_MS = 10_000;

function isRefusedRecipient(error: unknown): boolean {
  const { command, responseCode = 0 } = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 550;
}

function explainFailure(error: unknown): ApiError {
  logger.error({ error }, 'mail not sent');
  if (!isRefusedRecipient(error))
    return new ApiError({
      status: 503,
      code: 'mail_unavailable',
      message: "We couldn't send the e-mail just now. Try again in a minute.",
    });
  const message = "We couldn't deliver to that address. Check its spelling.";
  return new ApiError({
    status: 400,
    code: 'undeliverable',
    message,
    fields: { email: message },
  });
}

@Injectable()
export class Mailer {
  private readonly smtp: Transporter | undefined;

  constructor(
    private readonly env: Env,
    private readonly clock: Clock,
  ) {
    if (!env.smtpUrl) return;
    this.smtp = createTransport(
      {
        url: env.smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: env.mailFrom },
    );
  }

  async send(mail: Mail): Promise<void> {
    if (!this.smtp) return this.deliverLocally(mail);
    try {
      await this.smtp.sendMail(mail);
    } catch (error) {
      throw explainFailure(error);
    }
  }

  private async deliverLocally(mail: Mail): Promise<void> {
    await writeToOutbox({
      outboxDir: this.env.outboxDir,
      mail,
      now: this.clock.now(),
    });
    if (this.env.logLevel !== 'silent')
      process.stdout.write(`\n--- E-mail ---\n${formatMail(mail)}\n`);
  }
}
