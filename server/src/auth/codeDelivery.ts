import type { ServerInfo } from '@scanner/core/api';
import type { Language } from '@scanner/core/model';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export const CODE_MINUTES = 10;

const MESSAGES: Record<Language, { subject: string; text: (code: string) => string }> = {
  en: {
    subject: 'Your Ingredient Scanner sign-in code',
    text: (code) =>
      `Your sign-in code is ${code}.\n\nIt works once, within ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  },
  vi: {
    subject: 'Mã đăng nhập Ingredient Scanner của bạn',
    text: (code) =>
      `Mã đăng nhập của bạn là ${code}.\n\nMã chỉ dùng được một lần, trong vòng ${CODE_MINUTES} phút. Nếu bạn không yêu cầu mã này, hãy bỏ qua thư.\n`,
  },
};

/** For each step of the conversation. The app gives up on a call after 15 seconds. */
const SMTP_TIMEOUT_MS = 6000;

export function codeDeliveryOf({ mode, mail }: Config): ServerInfo['codeDelivery'] {
  if (mode === 'demo') return 'fixed';
  return mail ? 'email' : 'terminal';
}

export type SendCode = (email: string, code: string, language: Language) => Promise<void>;

export function createCodeSender({ mail, mode }: Config): SendCode {
  if (!mail) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

  const transport = createTransport({
    url: mail.smtpUrl,
    // A code crosses no network in the clear. A relay on the same machine needs no certificate.
    requireTLS: mode === 'production' && !['localhost', '127.0.0.1', '[::1]'].includes(new URL(mail.smtpUrl).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code, language) => {
    const { subject, text } = MESSAGES[language];
    await transport.sendMail({ from: mail.from, to: { name: '', address: email }, subject, text: text(code) });
  };
}
