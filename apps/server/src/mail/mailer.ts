export interface CodeLetter {
  purpose: 'invitation' | 'reset';
  name: string;
  email: string;
  code: string;
}

/** Sends in the background, so that no reply waits on the mail server or shows who has an account. */
export interface Mailer {
  sendCode(letter: CodeLetter): void;
}
