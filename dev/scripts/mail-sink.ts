import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

/** Accepts every message on the loopback interface and delivers none. */
export function startMailSink(port: number, onMail: (mail: ReceivedMail) => void): SMTPServer {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, finish) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({ recipient: session.envelope.rcptTo[0]?.address ?? '', subject, text });
        finish();
      }, finish);
    },
  });
  server.listen(port, '127.0.0.1');
  return server;
}

export function getMailEnvironment(port: number) {
  return { SMTP_URL: `smtp+plain://127.0.0.1:${port}`, MAIL_FROM: 'fallbuch@fallbuch.example' };
}
