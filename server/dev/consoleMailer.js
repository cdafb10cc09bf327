/** Prints each message instead of sending it. */
export const consoleMailer = {
  async sendMail({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n${text}\n`);
  },
};
