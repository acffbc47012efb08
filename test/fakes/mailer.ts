/** Keeps what would have been sent. */
export class FakeMailer {
  sent = [];

  async send(mail) {
    this.sent.push(mail);
  }
}
