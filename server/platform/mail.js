import nodemailer from 'nodemailer';

import { unavailable } from './errors.js';

/** Null when there is no mail server, which only `--local` allows. */
export function createMailer({ smtpUrl, mailFrom, neutralName }, log) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport(
    { url: smtpUrl, connectionTimeout: 4000, greetingTimeout: 4000, socketTimeout: 8000 },
    { from: { name: neutralName, address: mailFrom } },
  );
  return {
    async send(mail) {
      try {
        await transport.sendMail(mail);
      } catch (error) {
        // The mail server's own words may quote the address.
        log.error({ code: error.code, responseCode: error.responseCode }, 'could not send mail');
        throw unavailable('We could not send the email. Please try again in a few minutes.');
      }
    },
  };
}
